import type { NotificationContent } from '../../device/Notifications';
import type { ServiceContext } from '../ServiceContext';
import { joinNames, listSharingRecipients } from './sharingRecipients';

/** Keeps the persistent notice current: it names everyone who can get the position. */
export function startSharingNoticeSync({
  device,
  store,
  deviceStatus,
  i18n,
}: ServiceContext): void {
  let publishedKey: string | undefined;

  function buildNotice(names: string): NotificationContent {
    return {
      title: i18n.t('location.notice.title'),
      body: i18n.t('location.notice.body', { names }),
    };
  }

  function updateNotice(): void {
    const { data, isLoaded } = store.getState();
    const status = deviceStatus.getState();
    const recipients = data.sharingState.isSuspended ? [] : listSharingRecipients(data, status);
    const names = joinNames(recipients);
    // Android drops a notice that is posted while blocked, so a new grant must post it again.
    const key = JSON.stringify([names, i18n.language, status.permissions.notifications]);
    if (isLoaded && key !== publishedKey) {
      publishedKey = key;
      device.notifications.setSharingNotice(recipients.length > 0 ? buildNotice(names) : null);
    }
  }

  store.subscribe(updateNotice);
  deviceStatus.subscribe(updateNotice);
  i18n.on('languageChanged', updateNotice);
  updateNotice();
}
