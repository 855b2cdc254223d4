import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Paragraph } from '../../components/Paragraph';
import { SwitchRow } from '../../components/SwitchRow';
import { MINUTE_MS } from '../../constants/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDialogs } from '../../hooks/useDialogs';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { getCurrentInstant } from '../../services/sharing/instant';
import { findTextableContacts } from '../../services/sharing/sharingConfig';
import { joinNames } from '../../services/sharing/sharingRecipients';
import { removeSchedule, saveSchedule } from '../../services/sharing/sharingUpdates';
import { findUnclaimedSlot } from '../../services/sharing/slotClaims';
import type { AutoShare } from '../../storage/records/sharing';
import { ControlGroup } from './ControlGroup';
import { useSharingAccess } from './useSharingAccess';
import { useSharingText } from './useSharingText';

interface ScheduleItemProps {
  schedule: AutoShare;
  /** The 1-based position in the list, which makes the buttons' accessible names unique. */
  number: number;
}

export function ScheduleItem({ schedule, number }: ScheduleItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices().device;
  const commit = useCommit();
  const { requestConfirmation } = useDialogs();
  const { prepareFeature } = useSharingAccess();
  const { formatDateTime, formatTiming } = useSharingText();
  const contacts = useStoredData(data => data.contacts);
  const { isSuspended, slotClaims } = useStoredData(data => data.sharingState);
  const time = useCurrentTime(MINUTE_MS);

  async function setEnabled(isOn: boolean): Promise<void> {
    const enabled = isOn && (await prepareFeature('schedule'));
    await commit(saveSchedule(clock, { ...schedule, enabled }));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('location.schedules.deleteTitle'),
      message: formatTiming(schedule),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commit(removeSchedule(schedule.id));
    }
  }

  const statusLines: string[] = [];
  if (schedule.lastSentAt !== null) {
    statusLines.push(
      t('location.schedules.lastSent', { dateTime: formatDateTime(schedule.lastSentAt) }),
    );
  }
  if (schedule.enabled && !isSuspended) {
    const { sendTime } = findUnclaimedSlot(clock, schedule, slotClaims, getCurrentInstant(clock));
    statusLines.push(
      t('location.schedules.nextSend', { dateTime: formatDateTime(Math.max(time, sendTime)) }),
    );
  }

  return (
    <ControlGroup>
      <SwitchRow
        title={
          joinNames(findTextableContacts({ contacts }, schedule.contactIds)) ||
          t('location.schedules.nobody')
        }
        detail={formatTiming(schedule)}
        isOn={schedule.enabled}
        onChange={setEnabled}
      />
      {statusLines.length > 0 && <Paragraph variant="caption">{statusLines.join('\n')}</Paragraph>}
      <ButtonRow>
        <BigButton
          label={t('common.edit')}
          accessibilityLabel={t('location.schedules.editLabel', { number })}
          size="minimum"
          onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
        />
        <BigButton
          label={t('common.delete')}
          accessibilityLabel={t('location.schedules.deleteLabel', { number })}
          size="minimum"
          onPress={confirmDeletion}
        />
      </ButtonRow>
    </ControlGroup>
  );
}
