import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRegion } from '../../hooks/useRegion';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import {
  createDraft,
  validateDraft,
  type ContactDraft,
  type DraftErrors,
} from '../../services/contacts/contactDraft';
import { deleteContact, saveContact } from '../../services/contacts/contactUpdates';
import { getSosMembership } from '../../services/contacts/sosMembership';
import { findFreeTile } from '../../services/contacts/tilePlacement';
import { listUpdateEffects } from '../../services/contacts/updateEffects';
import type { Services } from '../../services/createServices';
import type { Contact } from '../../storage/records/contact';
import type { DataUpdate } from '../../storage/store';
import { createId } from '../../utils/ids';
import { normalizePhoneNumber } from '../../utils/phoneNumber';
import type { ContactRouteParams } from './routes';

type EditorParams = ContactRouteParams['ContactEditor'];

export type ContactEditor = ReturnType<typeof useContactEditor>;

function getInitialContact({ store, device }: Services, params: EditorParams): Contact {
  const { contacts } = store.getData();
  return (
    contacts.find(({ id }) => id === params.contactId) ?? {
      id: createId(),
      name: '',
      phone: null,
      email: null,
      photoUri: null,
      tilePosition: findFreeTile(contacts, params.tilePosition ?? null),
      createdAt: device.clock.getTime(),
    }
  );
}

/** Holds the editor's draft, and commits or deletes the contact. */
export function useContactEditor(params: EditorParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const region = useRegion();
  const commit = useCommit();
  const { requestConfirmation } = useDialogs();

  const [initialContact] = useState(() => getInitialContact(services, params));
  const [initialDraft] = useState(() => ({
    ...createDraft(initialContact, region),
    isSosRecipient: params.isSosRecipient ? true : null,
  }));
  const [draft, setDraft] = useState<ContactDraft>(initialDraft);
  const [errors, setErrors] = useState<DraftErrors>({});
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const disableDiscardGuard = useDiscardGuard(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );

  const phoneResult = normalizePhoneNumber(draft.phone, region);
  const target = { id: initialContact.id, phone: phoneResult.isValid ? phoneResult.phone : null };
  const sosMembership = useStoredData(data => getSosMembership(data, target));

  function updateDraft(changes: Partial<ContactDraft>): void {
    setDraft(current => ({ ...current, ...changes }));
    setErrors(current =>
      Object.fromEntries(Object.entries(current).filter(([field]) => !(field in changes))),
    );
  }

  /** Shows errors at once, because the helper did not type these values. */
  function importFields(fields: Partial<ContactDraft>): void {
    const importedDraft = { ...draft, ...fields };
    const result = validateDraft(importedDraft, region);
    setDraft(importedDraft);
    setErrors(result.isValid ? {} : result.errors);
  }

  function describeEffects(update: DataUpdate, name: string): string {
    return listUpdateEffects(services.store.getData(), update)
      .map(effect => t(`contacts.effects.${effect}`, { name }))
      .join(' ');
  }

  async function commitAndClose(update: DataUpdate): Promise<void> {
    if (await commit(update)) {
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  async function submitDraft(): Promise<void> {
    const isSosRecipient = sosMembership === 'full' ? null : draft.isSosRecipient;
    const result = validateDraft({ ...draft, isSosRecipient }, region);
    if (!result.isValid) {
      setErrors(result.errors);
      setFailedSubmitCount(count => count + 1);
      return;
    }
    const update = saveContact(
      { ...initialContact, ...result.fields },
      { isSosRecipient, vacatedPosition: initialContact.tilePosition },
    );
    const message = describeEffects(update, result.fields.name);
    const isConfirmed =
      message === '' ||
      (await requestConfirmation({
        title: t('contacts.editor.confirmSaveTitle'),
        message,
        confirmLabel: t('contacts.editor.confirmSave'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await commitAndClose(update);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const { name } = initialContact;
    const update = deleteContact(initialContact);
    const isConfirmed = await requestConfirmation({
      title: t('contacts.editor.deleteTitle', { name }),
      message: describeEffects(update, name) || t('contacts.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitAndClose(update);
    }
  }

  return {
    initialContact,
    isNew: initialContact.id !== params.contactId,
    draft,
    errors,
    failedSubmitCount,
    sosMembership,
    updateDraft,
    importFields,
    submitDraft,
    confirmDeletion,
  };
}
