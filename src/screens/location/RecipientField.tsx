import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ContactPicker } from '../../components/ContactPicker';
import { ErrorText } from '../../components/ErrorText';
import { FieldLabel } from '../../components/FieldLabel';
import { MAX_AUTO_SHARE_CONTACTS } from '../../constants/limits';
import { useDialogs } from '../../hooks/useDialogs';
import type { ContactWithPhone } from '../../services/people';
import { ScrollTarget } from './ScrollTarget';
import { useNewRecipient } from './useNewRecipient';
import { useTextableContacts } from './useTextableContacts';

interface RecipientFieldProps {
  contactIds: string[];
  onChange(contactIds: string[]): void;
  /** The number of saves rejected for empty `contactIds`. Each one scrolls to the error. */
  refusedSaveCount: number;
}

/** Chooses up to `MAX_AUTO_SHARE_CONTACTS` contacts, by face or by typing a new one. */
export function RecipientField({ contactIds, onChange, refusedSaveCount }: RecipientFieldProps) {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const contacts = useTextableContacts();
  const openNewRecipient = useNewRecipient(({ id }) => onChange([...new Set([...contactIds, id])]));
  const limit = MAX_AUTO_SHARE_CONTACTS;
  const isFull = contactIds.length >= limit;
  const hasError = refusedSaveCount > 0 && contactIds.length === 0;

  function showLimitMessage(): void {
    showMessage({
      title: t('location.recipients.limitTitle', { limit }),
      message: t('location.recipients.limitMessage'),
    });
  }

  function toggleContact({ id }: ContactWithPhone): void {
    if (contactIds.includes(id)) {
      onChange(contactIds.filter(contactId => contactId !== id));
    } else if (isFull) {
      showLimitMessage();
    } else {
      onChange([...contactIds, id]);
    }
  }

  return (
    <>
      <FieldLabel
        label={t('location.recipients.label')}
        hint={t('location.recipients.hint', { limit })}
      />
      <ScrollTarget scrollKey={hasError ? refusedSaveCount : null}>
        <ErrorText>{t('location.recipients.required')}</ErrorText>
      </ScrollTarget>
      <ContactPicker contacts={contacts} checkedIds={contactIds} onPick={toggleContact} />
      <BigButton
        label={t('location.person.title')}
        icon="account-plus"
        size="minimum"
        onPress={isFull ? showLimitMessage : openNewRecipient}
      />
    </>
  );
}
