import { MAX_NAME_LENGTH } from '../../constants/limits';
import type { Contact } from '../../storage/records/contact';
import { normalizeEmail, type EmailError } from '../../utils/email';
import {
  formatPhoneNumber,
  normalizePhoneNumber,
  type PhoneNumberError,
} from '../../utils/phoneNumber';
import { countCharacters, normalizeLine } from '../../utils/text';
import type { ValidationResult } from '../../utils/validation';

export type ContactFields = Omit<Contact, 'id' | 'createdAt'>;

/** The editor's state. Text is exactly as typed. */
export interface ContactDraft extends Pick<Contact, 'photoUri' | 'tilePosition'> {
  name: string;
  phone: string;
  email: string;
  /** `null` leaves the SOS recipients as they are. */
  isSosRecipient: boolean | null;
}

export interface ContactErrors {
  name?: 'empty' | 'too_long';
  phone?: PhoneNumberError;
  email?: EmailError;
}

export type ContactValidation = ValidationResult<ContactFields, ContactErrors>;

/** Uses the display format only if saving it unedited gives the same number. */
function formatEditablePhone(phone: string, region: string | null): string {
  const formatted = formatPhoneNumber(phone, region);
  const result = normalizePhoneNumber(formatted, region);
  return result.isValid && result.phone === phone ? formatted : phone;
}

export function createContactDraft(contact: ContactFields, region: string | null): ContactDraft {
  return {
    name: contact.name,
    phone: contact.phone === null ? '' : formatEditablePhone(contact.phone, region),
    email: contact.email ?? '',
    photoUri: contact.photoUri,
    tilePosition: contact.tilePosition,
    isSosRecipient: null,
  };
}

export function validateContactDraft(
  draft: ContactDraft,
  region: string | null,
): ContactValidation {
  const { photoUri, tilePosition } = draft;
  const name = normalizeLine(draft.name);
  const fields: ContactFields = { name, phone: null, email: null, photoUri, tilePosition };
  const errors: ContactErrors = {};

  if (name === '') {
    errors.name = 'empty';
  } else if (countCharacters(name) > MAX_NAME_LENGTH) {
    errors.name = 'too_long';
  }

  if (normalizeLine(draft.phone) !== '' || draft.isSosRecipient) {
    const result = normalizePhoneNumber(draft.phone, region);
    if (result.isValid) {
      fields.phone = result.phone;
    } else {
      errors.phone = result.error;
    }
  }

  if (normalizeLine(draft.email) !== '') {
    const result = normalizeEmail(draft.email);
    if (result.isValid) {
      fields.email = result.email;
    } else {
      errors.email = result.error;
    }
  }

  return Object.keys(errors).length === 0
    ? { isValid: true, values: fields }
    : { isValid: false, errors };
}
