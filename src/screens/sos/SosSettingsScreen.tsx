import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { SOS_HOLD_SECONDS } from '../../constants/limits';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import { updateSosSettings } from '../../services/sos/sosRecipients';
import { RecipientList } from './RecipientList';

const MODES = ['both', 'sms', 'call'] as const;

export function SosSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const settings = useStoredData(data => data.sosSettings);

  return (
    <Screen title={t('sos.settings.title')}>
      <SectionHeading>{t('sos.settings.people')}</SectionHeading>
      <RecipientList />
      <SectionHeading>{t('sos.settings.behaviour')}</SectionHeading>
      <ChoiceGroup
        label={t('sos.settings.mode')}
        choices={MODES.map(value => ({ value, label: t(`sos.settings.modes.${value}`) }))}
        value={settings.mode}
        onChange={mode => commit(updateSosSettings({ mode }))}
      />
      <ChoiceGroup
        label={t('sos.settings.holdTime')}
        choices={SOS_HOLD_SECONDS.map(value => ({
          value,
          label: t('sos.settings.seconds', { count: value }),
        }))}
        value={settings.holdSeconds}
        onChange={holdSeconds => commit(updateSosSettings({ holdSeconds }))}
      />
      <SwitchRow
        title={t('sos.settings.ladder')}
        detail={t('sos.settings.ladderDetail')}
        isOn={settings.isCallLadderEnabled}
        onChange={isCallLadderEnabled => commit(updateSosSettings({ isCallLadderEnabled }))}
      />
      <NavigationRow
        icon="message-text"
        title={t('sos.template.title')}
        detail={t(
          settings.messageTemplate === '' ? 'sos.settings.noTemplate' : 'sos.settings.hasTemplate',
        )}
        onPress={() => navigation.navigate('SosTemplate')}
      />
      <NavigationRow
        icon="history"
        title={t('sos.history.title')}
        onPress={() => navigation.navigate('SosHistory')}
      />
    </Screen>
  );
}
