import { useCallback, useEffect, useState } from 'react';
import type { AddressBookEntry } from '../../device/AddressBook';
import { useServices } from '../../hooks/useServices';
import { listImportableEntries } from '../../services/contacts/addressBookImport';

interface AddressBookState {
  status: 'loading' | 'loaded' | 'failed';
  entries: AddressBookEntry[];
}

/** Reads the address book on mount. The caller has already obtained the permission. */
export function useAddressBook() {
  const { addressBook } = useServices().device;
  const [state, setState] = useState<AddressBookState>({ status: 'loading', entries: [] });

  const loadEntries = useCallback(async () => {
    setState({ status: 'loading', entries: [] });
    try {
      setState({
        status: 'loaded',
        entries: listImportableEntries(await addressBook.listEntries()),
      });
    } catch {
      setState({ status: 'failed', entries: [] });
    }
  }, [addressBook]);

  useEffect(() => {
    loadEntries();
  }, [loadEntries]);

  return { ...state, loadEntries };
}
