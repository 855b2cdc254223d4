import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Portrait } from '../../components/Portrait';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { RADII } from '../../constants/theme';
import { useContactActions } from '../../hooks/useContactActions';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useStoredData } from '../../hooks/useStoredData';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { isTextableContact } from '../../services/people';
import { isEmergencyNumber } from '../../utils/emergencyNumbers';
import { estimateTextWidth } from '../../utils/textWidth';
import type { ScreenProps } from '../navigation/RouteDefinition';
import type { ContactRouteParams } from './routes';

const MIN_PHOTO_HEIGHT = 88;

export function ContactActionScreen({ route }: ScreenProps<ContactRouteParams['ContactAction']>) {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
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
  const isLongName = estimateTextWidth(name, fontSizes.display) > 1.5 * contentWidth;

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
    <Screen actions={actions} contentStyle={styles.content}>
      <Portrait photoUri={photoUri} placeholderSize={MIN_PHOTO_HEIGHT} style={styles.portrait} />
      <ScreenTitle
        title={name}
        subtitle={hasDetails ? dialerHint : t('contacts.action.noDetails')}
        variant={isLongName ? 'button' : 'display'}
        align="center"
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ contentWidth }) => ({
  content: { justifyContent: 'center' },
  portrait: {
    flexGrow: 1,
    minHeight: MIN_PHOTO_HEIGHT,
    maxHeight: contentWidth,
    borderRadius: RADII.dock,
  },
}));
