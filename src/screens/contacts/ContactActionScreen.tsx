import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useContactActions } from '../../hooks/useContactActions';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useStoredData } from '../../hooks/useStoredData';
import { useTheme } from '../../hooks/useTheme';
import { isTextableContact } from '../../services/people';
import { isEmergencyNumber } from '../../utils/emergencyNumbers';
import { estimateTextWidth } from '../../utils/textWidth';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { LargePortrait } from './LargePortrait';
import type { ContactRouteParams } from './routes';

/** A name that is longer than this at the display size gets smaller text. */
const MAX_DISPLAY_LINE_COUNT = 1.5;

export function ContactActionScreen({ route }: ScreenProps<ContactRouteParams['ContactAction']>) {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const { contentWidth, fontSizes, isShortViewport } = useTheme();
  const navigation = useNavigation();
  const { callNumber, composeSms, composeEmail } = useContactActions();
  const contact = useStoredData(data => data.contacts.find(({ id }) => id === contactId));
  const hasPhonePermission = useDeviceStatus(status => status.permissions.phone);
  if (contact === undefined) {
    return <Screen title={t('contacts.action.removedTitle')} />;
  }

  const { name, phone, email, photoUri } = contact;
  const hasDetails = phone !== null || email !== null;
  const opensDialer = phone !== null && (isEmergencyNumber(phone) || !hasPhonePermission);
  const dialerHint = opensDialer ? t('contacts.action.dialerHint') : undefined;
  const isLongName =
    estimateTextWidth(name, fontSizes.display) > MAX_DISPLAY_LINE_COUNT * contentWidth;

  const actions = (
    <>
      {phone !== null && (
        <BigButton
          label={t('contacts.action.call')}
          icon="phone"
          variant="primary"
          size={isShortViewport && isLongName ? 'regular' : 'large'}
          onPress={() => callNumber(phone)}
        />
      )}
      {isTextableContact(contact) && (
        <BigButton
          label={t('contacts.action.message')}
          icon="message-text"
          onPress={() => composeSms(contact.phone)}
        />
      )}
      {email !== null && (
        <BigButton
          label={t('contacts.action.email')}
          icon="email"
          onPress={() => composeEmail(email)}
        />
      )}
      {!hasDetails && (
        <BigButton
          label={t('common.edit')}
          icon="pencil"
          onPress={() => navigation.navigate('ContactEditor', { contactId })}
        />
      )}
    </>
  );
  return (
    <Screen actions={actions}>
      <LargePortrait photoUri={photoUri} />
      <ScreenTitle
        title={name}
        subtitle={hasDetails ? dialerHint : t('contacts.action.noDetails')}
        variant={isLongName ? 'button' : 'display'}
        align="center"
      />
    </Screen>
  );
}
