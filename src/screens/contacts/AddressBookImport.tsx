import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { ProgressRow } from '../../components/ProgressRow';
import { SearchScreen } from '../../components/SearchScreen';
import type { AddressBookEntry } from '../../device/AddressBook';
import { useDialogs } from '../../hooks/useDialogs';
import { useRegion } from '../../hooks/useRegion';
import { useServices } from '../../hooks/useServices';
import {
  copyEntryPhoto,
  getEntrySearchText,
  listPhoneChoices,
} from '../../services/contacts/addressBookImport';
import type { ContactDraft } from '../../services/contacts/contactDraft';
import { AddressBookRow, MIN_ROW_HEIGHT } from './AddressBookRow';
import { PhoneChoiceList } from './PhoneChoiceList';
import { useAddressBook } from './useAddressBook';

/** Exactly as in the address book, so that the editor can show what needs correcting. */
export type ImportedFields = Pick<ContactDraft, 'name' | 'phone' | 'email' | 'photoUri'>;

interface AddressBookImportProps {
  onImport(fields: ImportedFields): void;
  onCancel(): void;
}

/** The editor's import steps: choose an entry, then one of its numbers if it has several. */
export function AddressBookImport({ onImport, onCancel }: AddressBookImportProps) {
  const { t } = useTranslation();
  const { photos } = useServices().device;
  const { showMessage } = useDialogs();
  const region = useRegion();
  const { status, entries, loadEntries } = useAddressBook();
  const [selectedEntry, setSelectedEntry] = useState<AddressBookEntry | null>(null);

  const importEntry = useCallback(
    async (entry: AddressBookEntry, phone: string) => {
      const photoUri =
        entry.photoUri && (await copyEntryPhoto(photos, entry.photoUri).catch(() => null));
      onImport({ name: entry.name, phone, email: entry.emails[0] ?? '', photoUri });
      if (entry.photoUri !== null && photoUri === null) {
        await showMessage({
          title: t('contacts.import.photoFailedTitle'),
          message: t('contacts.import.photoFailedMessage'),
        });
      }
    },
    [onImport, photos, showMessage, t],
  );

  const selectEntry = useCallback(
    (entry: AddressBookEntry) => {
      const phones = listPhoneChoices(entry, region);
      return phones.length > 1
        ? setSelectedEntry(entry)
        : importEntry(entry, phones[0]?.number ?? '');
    },
    [importEntry, region],
  );

  const renderRow = useCallback(
    (entry: AddressBookEntry) => <AddressBookRow entry={entry} onSelect={selectEntry} />,
    [selectEntry],
  );

  if (selectedEntry !== null) {
    return (
      <PhoneChoiceList
        entry={selectedEntry}
        onSelect={phone => importEntry(selectedEntry, phone)}
        onBack={() => setSelectedEntry(null)}
      />
    );
  }

  const hint = t('contacts.import.manualEntryHint');
  const emptyStates = {
    loading: <ProgressRow title={t('contacts.import.loading')} />,
    loaded: (
      <EmptyState icon="contacts-outline" title={t('contacts.import.emptyTitle')} message={hint} />
    ),
    failed: (
      <EmptyState
        icon="alert-circle-outline"
        title={t('contacts.import.failedTitle')}
        message={hint}
      >
        <BigButton label={t('common.retry')} variant="outlined" onPress={loadEntries} />
      </EmptyState>
    ),
  };
  return (
    <SearchScreen
      title={t('contacts.import.title')}
      items={entries}
      getSearchText={getEntrySearchText}
      renderItem={renderRow}
      minRowHeight={MIN_ROW_HEIGHT}
      emptyState={emptyStates[status]}
      onBack={onCancel}
    />
  );
}
