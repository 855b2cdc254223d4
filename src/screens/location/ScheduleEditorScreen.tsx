import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { FormScreen } from '../../components/FormScreen';
import { StatusRow } from '../../components/StatusRow';
import { AUTO_SHARE_INTERVAL_MINUTES } from '../../constants/limits';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { countSlotsPerDay } from '../../services/sharing/scheduleSlots';
import {
  createScheduleDraft,
  validateScheduleDraft,
  type ScheduleDraft,
} from '../../services/sharing/sharingDrafts';
import { saveSchedule } from '../../services/sharing/sharingUpdates';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { RecipientField } from './RecipientField';
import type { LocationRouteParams } from './routes';
import { ScheduleWindowField } from './ScheduleWindowField';
import { useSharingAccess } from './useSharingAccess';

export function ScheduleEditorScreen({
  route,
}: ScreenProps<LocationRouteParams['ScheduleEditor']>) {
  const scheduleId = route.params?.scheduleId;
  const { t } = useTranslation();
  const { device, store } = useServices();
  const { prepareFeature } = useSharingAccess();
  const form = useForm({
    createDraft: () => createScheduleDraft(store.getData(), scheduleId),
    validateDraft: validateScheduleDraft,
    onSubmit: saveValues,
  });
  const { draft, errors, updateDraft } = form;
  const recipientCount = draft.contactIds.length;
  const slotCount = countSlotsPerDay(draft);

  async function saveValues(schedule: ScheduleDraft): Promise<void> {
    const enabled = schedule.enabled && (await prepareFeature('schedule'));
    await form.commitAndClose(saveSchedule(device.clock, { ...schedule, enabled }));
  }

  return (
    <FormScreen
      form={form}
      title={
        scheduleId === undefined
          ? t('location.schedules.addTitle')
          : t('location.schedules.editTitle')
      }
    >
      <RecipientField
        contactIds={draft.contactIds}
        hasError={errors.contactIds !== undefined}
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
    </FormScreen>
  );
}
