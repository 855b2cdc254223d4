import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRegion } from '../../hooks/useRegion';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import {
  saveMedicalRecord,
  validateMedicalDraft,
  type DraftErrors,
} from '../../services/medical/draftValidation';
import {
  createMedicalDraft,
  hasDraftChanged,
  removeDraftItem,
  replaceDraftItem,
  type DraftItem,
  type MedicalDraft,
  type MedicalListName,
} from '../../services/medical/medicalDraft';
import { useToday } from './useToday';

const NO_ERRORS: DraftErrors = { text: {} };

export type MedicalFormState = ReturnType<typeof useMedicalForm>;

/** Holds the editor's draft. Errors appear after the first Save, and then follow each edit. */
export function useMedicalForm() {
  const navigation = useNavigation();
  const { store, device } = useServices();
  const dateFormatter = useDateFormatter();
  const region = useRegion();
  const today = useToday();
  const commit = useCommit();
  const [initialDraft] = useState(() =>
    createMedicalDraft(store.getData(), { dateFormatter, region }),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const disableDiscardGuard = useDiscardGuard(hasDraftChanged(draft, initialDraft));

  const updateFields = useCallback(
    (fields: Partial<MedicalDraft>) => setDraft(current => ({ ...current, ...fields })),
    [],
  );
  const replaceItem = useCallback(
    (listName: MedicalListName, item: DraftItem) =>
      setDraft(current => replaceDraftItem(current, listName, item)),
    [],
  );
  const removeItem = useCallback(
    (listName: MedicalListName, itemId: string) =>
      setDraft(current => removeDraftItem(current, listName, itemId)),
    [],
  );

  async function saveDraft(): Promise<void> {
    setHasSubmitted(true);
    const result = validateMedicalDraft(draft, { today, region });
    if (
      result.isValid &&
      (await commit(saveMedicalRecord(result.values, device.clock.getTime())))
    ) {
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  const validation = hasSubmitted ? validateMedicalDraft(draft, { today, region }) : null;
  const errors = validation?.isValid === false ? validation.errors : NO_ERRORS;
  const hasErrors = errors !== NO_ERRORS;
  return { draft, errors, hasErrors, updateFields, replaceItem, removeItem, saveDraft };
}
