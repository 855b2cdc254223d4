import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ContactPicker } from '../../components/ContactPicker';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import type { ContactWithPhone } from '../../services/people';
import { saveTrustedRequester } from '../../services/sharing/sharingUpdates';
import type { TrustedRequester } from '../../storage/records/sharing';
import { createId } from '../../utils/ids';
import { useNewRecipient } from './useNewRecipient';
import { useSharingAccess } from './useSharingAccess';
import { useTextableContacts } from './useTextableContacts';

export function TrustedRequesterPickerScreen() {
  const { t } = useTranslation();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const { prepareFeature } = useSharingAccess();
  const requesters = useStoredData(data => data.trustedRequesters);
  const candidates = useTextableContacts().filter(contact => findRequester(contact) === undefined);
  const openNewRecipient = useNewRecipient(addRequester);

  function findRequester({ phone }: ContactWithPhone): TrustedRequester | undefined {
    return requesters.find(requester => requester.phone === phone);
  }

  async function addRequester(contact: ContactWithPhone): Promise<void> {
    const { id: contactId, name, phone } = contact;
    const id = findRequester(contact)?.id ?? createId();
    const enabled = await prepareFeature('request');
    if (await commit(saveTrustedRequester({ id, contactId, name, phone, enabled }))) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={t('location.trusted.pickerTitle')}
      actions={
        <BigButton
          label={t('location.person.title')}
          icon="account-plus"
          onPress={openNewRecipient}
        />
      }
    >
      {candidates.length === 0 ? (
        <EmptyState
          icon="account-multiple-outline"
          title={t('location.trusted.pickerEmptyTitle')}
          message={t('location.trusted.pickerEmptyMessage')}
        />
      ) : (
        <ContactPicker contacts={candidates} onPick={addRequester} />
      )}
    </Screen>
  );
}
