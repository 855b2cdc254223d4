import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useSafetyContext } from '../../hooks/useSafetyContext';
import { useServices } from '../../hooks/useServices';
import { getTestSosAction, isRealSosActive } from '../../services/safety/testSosPlan';

const ACTION_ICONS = {
  smsAndCall: 'phone-message',
  sms: 'message-text',
  call: 'phone',
  none: 'phone-off',
} as const;

export function TestSosScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sos } = useServices();
  const getDisplayName = useDisplayName();
  const context = useSafetyContext();

  function startTest(): void {
    // `sos.startTest` opens the status screen, and Back from there must not offer another test.
    navigation.goBack();
    sos.startTest();
  }

  if (isRealSosActive(context)) {
    const statusButton = (
      <BigButton
        label={t('safety.testSos.showStatus')}
        variant="primary"
        onPress={() => navigation.navigate('SosStatus')}
      />
    );
    return (
      <Screen title={t('safety.testSos.title')} actions={statusButton}>
        <StatusRow
          tone="warning"
          title={t('safety.testSos.activeTitle')}
          detail={t('safety.testSos.activeDetail')}
        />
      </Screen>
    );
  }

  const sendButton = (
    <BigButton label={t('safety.testSos.send')} icon="send" variant="primary" onPress={startTest} />
  );
  return (
    <Screen
      title={t('safety.testSos.title')}
      subtitle={t('safety.testSos.explanation')}
      actions={sendButton}
    >
      {context.reachableRecipients.map(recipient => {
        const action = getTestSosAction(context, recipient);
        return (
          <StatusRow
            key={recipient.id}
            tone="info"
            icon={ACTION_ICONS[action]}
            title={getDisplayName(recipient)}
            detail={t(`safety.testSos.actions.${action}`)}
          />
        );
      })}
    </Screen>
  );
}
