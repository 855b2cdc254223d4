import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ContactPicker } from '../../components/ContactPicker';
import { FieldLabel } from '../../components/FieldLabel';
import { FormError } from '../../components/FormError';
import { MAX_AUTO_SHARE_CONTACTS } from '../../constants/limits';
import { useDialogs } from '../../hooks/useDialogs';
import { FailedValidationCountContext } from '../../hooks/useForm';
import type { ContactWithPhone } from '../../services/people';
import { ScrollTarget } from './ScrollTarget';
import { useNewRecipient } from './useNewRecipient';
import { useTextableContacts } from './useTextableContacts';

interface RecipientFieldProps {
  contactIds: string[];
  onChange(contactIds: string[]): void;
  hasError: boolean;
}

/** Chooses up to `MAX_AUTO_SHARE_CONTACTS` contacts, by face or by typing a new one. */
export function RecipientField({ contactIds, onChange, hasError }: RecipientFieldProps) {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const failedValidationCount = useContext(FailedValidationCountContext);
  const contacts = useTextableContacts();
  const openNewRecipient = useNewRecipient(({ id }) => onChange([...new Set([...contactIds, id])]));
  const limit = MAX_AUTO_SHARE_CONTACTS;
  const isFull = contactIds.length >= limit;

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
      <ScrollTarget scrollKey={hasError ? failedValidationCount : null}>
        <FormError>{t('location.recipients.required')}</FormError>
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
