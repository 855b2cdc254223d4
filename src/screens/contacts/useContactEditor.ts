import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useForm } from '../../hooks/useForm';
import { useRegion } from '../../hooks/useRegion';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import {
  createContactDraft,
  validateContactDraft,
  type ContactDraft,
  type ContactFields,
  type ContactValidation,
} from '../../services/contacts/contactDraft';
import { deleteContact, saveContact } from '../../services/contacts/contactUpdates';
import { getSosMembership, type SosMembership } from '../../services/contacts/sosMembership';
import { findFreeTile } from '../../services/contacts/tilePlacement';
import { listUpdateEffects } from '../../services/contacts/updateEffects';
import type { Services } from '../../services/createServices';
import type { Contact } from '../../storage/records/contact';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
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
  const services = useServices();
  const region = useRegion();
  const { requestConfirmation } = useDialogs();

  const [initialContact] = useState(() => getInitialContact(services, params));
  const form = useForm({ createDraft, validateDraft, onSubmit: confirmAndSave });
  const sosMembership = useStoredData(data => getDraftMembership(data, form.draft));

  function createDraft(): ContactDraft {
    return {
      ...createContactDraft(initialContact, region),
      isSosRecipient: params.isSosRecipient ? true : null,
    };
  }

  function getDraftMembership(data: StoredData, draft: ContactDraft): SosMembership {
    const result = normalizePhoneNumber(draft.phone, region);
    return getSosMembership(data, {
      id: initialContact.id,
      phone: result.isValid ? result.phone : null,
    });
  }

  /** The switch is hidden while the SOS list is full, so its value does not apply. */
  function getSosChoice(draft: ContactDraft): boolean | null {
    return getDraftMembership(services.store.getData(), draft) === 'full'
      ? null
      : draft.isSosRecipient;
  }

  function validateDraft(draft: ContactDraft): ContactValidation {
    return validateContactDraft({ ...draft, isSosRecipient: getSosChoice(draft) }, region);
  }

  /** Shows errors at once, because the helper did not type these values. */
  function importFields(fields: Partial<ContactDraft>): void {
    const importedDraft = { ...form.draft, ...fields };
    form.setDraft(importedDraft);
    form.validateAndShowErrors(importedDraft);
  }

  function describeEffects(update: DataUpdate, name: string): string {
    return listUpdateEffects(services.store.getData(), update)
      .map(effect => t(`contacts.effects.${effect}`, { name }))
      .join(' ');
  }

  async function confirmAndSave(fields: ContactFields): Promise<void> {
    const update = saveContact(
      { ...initialContact, ...fields },
      { isSosRecipient: getSosChoice(form.draft), vacatedPosition: initialContact.tilePosition },
    );
    const message = describeEffects(update, fields.name);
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
      await form.commitAndClose(update);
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
      await form.commitAndClose(update);
    }
  }

  const isNew = initialContact.id !== params.contactId;
  return { form, initialContact, isNew, sosMembership, importFields, confirmDeletion };
}
