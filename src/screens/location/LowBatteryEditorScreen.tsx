import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { LOW_BATTERY_PERCENT } from '../../constants/sharing';
import { useServices } from '../../hooks/useServices';
import { createLowBatteryDraft } from '../../services/sharing/sharingDrafts';
import { RecipientField } from './RecipientField';
import { useCommitAndClose } from './useCommitAndClose';
import { useSharingAccess } from './useSharingAccess';

export function LowBatteryEditorScreen() {
  const { t } = useTranslation();
  const { store } = useServices();
  const { prepareFeature } = useSharingAccess();
  const [initialDraft] = useState(() => createLowBatteryDraft(store.getData()));
  const [draft, setDraft] = useState(initialDraft);
  const [refusedSaveCount, setRefusedSaveCount] = useState(0);
  const commitAndClose = useCommitAndClose(JSON.stringify(draft) !== JSON.stringify(initialDraft));

  async function saveDraft(): Promise<void> {
    if (draft.enabled && draft.contactIds.length === 0) {
      setRefusedSaveCount(count => count + 1);
      return;
    }
    const enabled = draft.enabled && (await prepareFeature('low_battery'));
    await commitAndClose(() => ({ lowBatteryAlert: { ...draft, enabled } }));
  }

  return (
    <Screen
      title={t('location.lowBattery.title')}
      subtitle={t('location.lowBattery.explanation')}
      barAction={
        <BigButton label={t('common.save')} icon="check" variant="primary" onPress={saveDraft} />
      }
    >
      <SwitchRow
        title={t('location.lowBattery.switch', { percent: LOW_BATTERY_PERCENT })}
        detail={t('location.lowBattery.switchDetail')}
        isOn={draft.enabled}
        onChange={enabled => setDraft({ ...draft, enabled })}
      />
      {draft.enabled && (
        <RecipientField
          contactIds={draft.contactIds}
          refusedSaveCount={refusedSaveCount}
          onChange={contactIds => setDraft({ ...draft, contactIds })}
        />
      )}
    </Screen>
  );
}
