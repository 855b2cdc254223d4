import { MAX_SOS_RECIPIENTS } from '../../constants/limits';
import type { Contact } from '../../storage/records/contact';
import type { StoredData } from '../../storage/tables';
import { selectReferences } from './contactReferences';

/** `duplicate` and `full` are the reasons why a contact cannot become a recipient. */
export type SosMembership = 'member' | 'eligible' | 'duplicate' | 'full';

export function getSosMembership(
  { contacts, sosRecipients }: Pick<StoredData, 'contacts' | 'sosRecipients'>,
  target: Pick<Contact, 'id' | 'phone'>,
): SosMembership {
  if (selectReferences(sosRecipients, contacts, target).length > 0) {
    return 'member';
  }
  if (sosRecipients.some(({ phone }) => phone === target.phone)) {
    return 'duplicate';
  }
  return sosRecipients.length < MAX_SOS_RECIPIENTS ? 'eligible' : 'full';
}
