import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { MAX_AUTO_SHARES } from '../../constants/limits';
import { useDialogs } from '../../hooks/useDialogs';
import { useStoredData } from '../../hooks/useStoredData';
import { ScheduleItem } from './ScheduleItem';
import { SharingWarning } from './SharingWarning';

export function ScheduleListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useDialogs();
  const schedules = useStoredData(data => data.autoShares);

  function addSchedule(): void {
    if (schedules.length < MAX_AUTO_SHARES) {
      navigation.navigate('ScheduleEditor');
    } else {
      showMessage({
        title: t('location.schedules.limitTitle', { limit: MAX_AUTO_SHARES }),
        message: t('location.schedules.limitMessage'),
      });
    }
  }

  return (
    <Screen
      title={t('location.schedules.title')}
      subtitle={t('location.schedules.explanation')}
      barAction={
        <BigButton label={t('common.add')} icon="plus" variant="primary" onPress={addSchedule} />
      }
    >
      <SharingWarning />
      {schedules.map((schedule, index) => (
        <ScheduleItem key={schedule.id} schedule={schedule} number={index + 1} />
      ))}
      {schedules.length === 0 && (
        <EmptyState
          icon="calendar-clock-outline"
          title={t('location.schedules.emptyTitle')}
          message={t('location.schedules.emptyMessage')}
        />
      )}
    </Screen>
  );
}
