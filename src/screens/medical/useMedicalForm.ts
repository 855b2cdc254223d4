import { useCallback } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useForm } from '../../hooks/useForm';
import { useRegion } from '../../hooks/useRegion';
import { useServices } from '../../hooks/useServices';
import { validateMedicalDraft, type MedicalValues } from '../../services/medical/draftValidation';
import {
  createMedicalDraft,
  hasDraftChanged,
  removeDraftItem,
  replaceDraftItem,
  type DraftItem,
  type MedicalListName,
} from '../../services/medical/medicalDraft';
import { saveMedicalRecord } from '../../services/medical/medicalUpdates';
import { useToday } from './useToday';

export type MedicalFormState = ReturnType<typeof useMedicalForm>;

/** Holds the editor's draft. Errors appear after the first Save, and then follow each edit. */
export function useMedicalForm() {
  const { store, device } = useServices();
  const dateFormatter = useDateFormatter();
  const region = useRegion();
  const today = useToday();
  const form = useForm({
    createDraft: () => createMedicalDraft(store.getData(), { dateFormatter, region }),
    validateDraft: draft => validateMedicalDraft(draft, { today, region }),
    onSubmit: saveValues,
    hasDraftChanged,
    revalidatesOnEdit: true,
  });
  const { setDraft } = form;

  function saveValues(values: MedicalValues): Promise<void> {
    return form.commitAndClose(saveMedicalRecord(values, device.clock.getTime()));
  }

  const replaceItem = useCallback(
    (listName: MedicalListName, item: DraftItem) =>
      setDraft(current => replaceDraftItem(current, listName, item)),
    [setDraft],
  );
  const removeItem = useCallback(
    (listName: MedicalListName, itemId: string) =>
      setDraft(current => removeDraftItem(current, listName, itemId)),
    [setDraft],
  );

  return { ...form, replaceItem, removeItem };
}
