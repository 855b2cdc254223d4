import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { BigButton } from '../../components/BigButton';
import { NavigationRow } from '../../components/NavigationRow';
import { Paragraph } from '../../components/Paragraph';
import { StatusRow } from '../../components/StatusRow';
import { MAX_SOS_RECIPIENTS } from '../../constants/limits';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useStoredData } from '../../hooks/useStoredData';
import { getSosTargets, sortSosRecipients } from '../../services/sos/sosRecipients';
import type { SosRecipient } from '../../storage/records/sos';

/** The SOS people in order, each with how the current mode alerts them. */
export function RecipientList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useDisplayName();
  const contacts = useStoredData(data => data.contacts);
  const sosRecipients = useStoredData(data => data.sosRecipients);
  const sosSettings = useStoredData(data => data.sosSettings);
  const { smsRecipients, callRecipients } = getSosTargets({ sosRecipients, sosSettings });
  const warning = sosRecipients.length === 0 ? 'noPeople' : 'nobodyInMode';

  function describeChannels({ phone }: SosRecipient): string {
    const isTexted = smsRecipients.some(recipient => recipient.phone === phone);
    const isCalled = callRecipients.some(recipient => recipient.phone === phone);
    if (isTexted) {
      return t(isCalled ? 'sos.settings.modes.both' : 'sos.settings.modes.sms');
    }
    return t(isCalled ? 'sos.settings.modes.call' : 'sos.settings.notAlerted');
  }

  return (
    <>
      {smsRecipients.length + callRecipients.length === 0 && (
        <StatusRow
          tone="warning"
          title={t(`sos.settings.${warning}`)}
          detail={t(`sos.settings.${warning}Detail`)}
          isHighlighted
        />
      )}
      {sortSosRecipients(sosRecipients).map((recipient, index) => (
        <NavigationRow
          key={recipient.id}
          title={t('sos.settings.recipientTitle', {
            position: index + 1,
            name: getName(recipient),
          })}
          detail={describeChannels(recipient)}
          leading={
            <Avatar
              photoUri={contacts.find(({ id }) => id === recipient.contactId)?.photoUri ?? null}
            />
          }
          onPress={() => navigation.navigate('SosRecipient', { recipientId: recipient.id })}
        />
      ))}
      {sosRecipients.length < MAX_SOS_RECIPIENTS ? (
        <BigButton
          label={t('sos.settings.addPerson')}
          icon="account-plus"
          variant="outlined"
          onPress={() => navigation.navigate('SosRecipientPicker')}
        />
      ) : (
        <Paragraph>{t('sos.settings.full', { limit: MAX_SOS_RECIPIENTS })}</Paragraph>
      )}
    </>
  );
}
