import type { StoredData } from '../../storage/tables';
import { isShortNumber, normalizeTextableNumber } from '../../utils/phoneNumber';
import { validateContactDraft, type ContactDraft, type ContactValidation } from './contactDraft';

export type TypedRecipient = Pick<ContactDraft, 'name' | 'phone'>;

/** Applies the rules for a contact, and also requires a number that can receive an SMS. */
export function validateTypedRecipient(
  input: TypedRecipient,
  region: string | null,
): ContactValidation {
  const draft = { ...input, email: '', photoUri: null, tilePosition: null, isSosRecipient: null };
  const result = validateContactDraft(draft, region);
  const phoneResult = normalizeTextableNumber(input.phone, region);
  if (phoneResult.isValid) {
    return result;
  }
  return {
    isValid: false,
    errors: { ...(result.isValid ? {} : result.errors), phone: phoneResult.error },
  };
}

/** Returns the SOS numbers that were typed rather than picked, and so appear in no picker. */
export function listTypedSosNumbers({ contacts, sosRecipients }: StoredData): string[] {
  return sosRecipients
    .map(({ phone }) => phone)
    .filter(phone => !isShortNumber(phone) && !contacts.some(contact => contact.phone === phone));
}
