import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { LOW_BATTERY_PERCENT } from '../../constants/sharing';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import {
  createLowBatteryDraft,
  validateLowBatteryDraft,
} from '../../services/sharing/sharingDrafts';
import type { LowBatteryAlert } from '../../storage/records/sharing';
import { RecipientField } from './RecipientField';
import { useSharingAccess } from './useSharingAccess';

export function LowBatteryEditorScreen() {
  const { t } = useTranslation();
  const { store } = useServices();
  const { prepareFeature } = useSharingAccess();
  const form = useForm({
    createDraft: () => createLowBatteryDraft(store.getData()),
    validateDraft: validateLowBatteryDraft,
    onSubmit: saveAlert,
  });
  const { draft, errors, updateDraft } = form;

  async function saveAlert(alert: LowBatteryAlert): Promise<void> {
    const enabled = alert.enabled && (await prepareFeature('low_battery'));
    await form.commitAndClose(() => ({ lowBatteryAlert: { ...alert, enabled } }));
  }

  return (
    <FormScreen
      form={form}
      title={t('location.lowBattery.title')}
      subtitle={t('location.lowBattery.explanation')}
    >
      <SwitchRow
        title={t('location.lowBattery.switch', { percent: LOW_BATTERY_PERCENT })}
        detail={t('location.lowBattery.switchDetail')}
        isOn={draft.enabled}
        onChange={enabled => updateDraft({ enabled })}
      />
      {draft.enabled && (
        <RecipientField
          contactIds={draft.contactIds}
          hasError={errors.contactIds !== undefined}
          onChange={contactIds => updateDraft({ contactIds })}
        />
      )}
    </FormScreen>
  );
}
