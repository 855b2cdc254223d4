import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { AUTO_SHARE_INTERVAL_MINUTES } from '../../constants/limits';
import { useServices } from '../../hooks/useServices';
import { countSlotsPerDay } from '../../services/sharing/scheduleSlots';
import { createScheduleDraft, type ScheduleDraft } from '../../services/sharing/sharingDrafts';
import { saveSchedule } from '../../services/sharing/sharingUpdates';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { RecipientField } from './RecipientField';
import type { LocationRouteParams } from './routes';
import { ScheduleWindowField } from './ScheduleWindowField';
import { useCommitAndClose } from './useCommitAndClose';
import { useSharingAccess } from './useSharingAccess';

export function ScheduleEditorScreen({
  route,
}: ScreenProps<LocationRouteParams['ScheduleEditor']>) {
  const scheduleId = route.params?.scheduleId;
  const { t } = useTranslation();
  const { device, store } = useServices();
  const { prepareFeature } = useSharingAccess();
  const [initialDraft] = useState(() => createScheduleDraft(store.getData(), scheduleId));
  const [draft, setDraft] = useState(initialDraft);
  const [refusedSaveCount, setRefusedSaveCount] = useState(0);
  const commitAndClose = useCommitAndClose(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const recipientCount = draft.contactIds.length;
  const slotCount = countSlotsPerDay(draft);

  function updateDraft(changes: Partial<ScheduleDraft>): void {
    setDraft(currentDraft => ({ ...currentDraft, ...changes }));
  }

  async function saveDraft(): Promise<void> {
    if (recipientCount === 0) {
      setRefusedSaveCount(count => count + 1);
      return;
    }
    const enabled = draft.enabled && (await prepareFeature('schedule'));
    await commitAndClose(saveSchedule(device.clock, { ...draft, enabled }));
  }

  return (
    <Screen
      title={
        scheduleId === undefined
          ? t('location.schedules.addTitle')
          : t('location.schedules.editTitle')
      }
      barAction={
        <BigButton label={t('common.save')} icon="check" variant="primary" onPress={saveDraft} />
      }
    >
      <RecipientField
        contactIds={draft.contactIds}
        refusedSaveCount={refusedSaveCount}
        onChange={contactIds => updateDraft({ contactIds })}
      />
      <ChoiceGroup
        label={t('location.schedules.intervalLabel')}
        choices={AUTO_SHARE_INTERVAL_MINUTES.map(value => ({
          value,
          label: t(`location.schedules.intervals.minutes${value}`),
        }))}
        value={draft.intervalMinutes}
        onChange={intervalMinutes => updateDraft({ intervalMinutes })}
      />
      <ScheduleWindowField timing={draft} onChange={updateDraft} />
      <StatusRow
        tone="info"
        icon="message-text-outline"
        title={
          recipientCount === 0
            ? t('location.schedules.dailyCountPerPerson', { count: slotCount })
            : t('location.schedules.dailyCount', { count: slotCount * recipientCount })
        }
        detail={t('location.schedules.costHint')}
      />
    </Screen>
  );
}
