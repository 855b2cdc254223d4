import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDialogs } from '../../hooks/useDialogs';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useRegion } from '../../hooks/useRegion';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import {
  moveSosRecipient,
  removeSosRecipient,
  setSosRecipientChannels,
  sortSosRecipients,
} from '../../services/sos/sosRecipients';
import { isEmergencyNumber } from '../../utils/emergencyNumbers';
import { formatPhoneNumber, isShortNumber } from '../../utils/phoneNumber';
import type { ScreenProps } from '../navigation/RouteDefinition';

export function SosRecipientScreen({ route }: ScreenProps<{ recipientId: string }>) {
  const { recipientId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const commit = useCommit();
  const region = useRegion();
  const getName = useDisplayName();
  const { requestConfirmation } = useDialogs();
  const [hasChannelError, setHasChannelError] = useState(false);
  const recipients = sortSosRecipients(useStoredData(data => data.sosRecipients));
  const recipient = recipients.find(({ id }) => id === recipientId);

  // The removal is published one render before this screen closes.
  if (recipient === undefined) {
    return null;
  }
  const name = getName(recipient);
  const number = formatPhoneNumber(recipient.phone, region);
  const isTextable = !isShortNumber(recipient.phone);

  async function setChannels(sendSms: boolean, call: boolean): Promise<void> {
    setHasChannelError(!sendSms && !call);
    if (sendSms || call) {
      await commit(setSosRecipientChannels(recipientId, { sendSms, call }));
    }
  }

  async function removeRecipient(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sos.recipient.removeTitle', { name }),
      message: t('sos.recipient.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await commit(removeSosRecipient(recipientId)))) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={name}
      subtitle={name === number ? undefined : number}
      barAction={
        <BigButton
          label={t('common.remove')}
          accessibilityLabel={t('sos.recipient.remove')}
          variant="danger"
          onPress={removeRecipient}
        />
      }
    >
      {isTextable ? (
        <SwitchRow
          title={t('sos.recipient.sendSms')}
          isOn={recipient.sendSms}
          onChange={sendSms => setChannels(sendSms, recipient.call)}
        />
      ) : (
        <StatusRow
          tone="info"
          title={t('sos.recipient.callOnly')}
          detail={
            isEmergencyNumber(recipient.phone) ? t('sos.recipient.emergencyNumber') : undefined
          }
        />
      )}
      <SwitchRow
        title={t('sos.recipient.call')}
        isOn={recipient.call}
        onChange={call => setChannels(isTextable && recipient.sendSms, call)}
      />
      {hasChannelError && <ErrorText>{t('sos.recipient.noChannel')}</ErrorText>}
      {recipients.length > 1 && (
        <ChoiceGroup
          label={t('sos.recipient.position')}
          choices={recipients.map((_recipient, index) => ({
            value: index,
            label: t('sos.recipient.positionChoice', { position: index + 1 }),
          }))}
          value={recipients.indexOf(recipient)}
          onChange={index => commit(moveSosRecipient(recipientId, index))}
        />
      )}
    </Screen>
  );
}
