import type { AddressBook } from '../../../src/device/AddressBook';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createAddressBook({ state }: PhoneSystem): AddressBook {
  return {
    async listEntries() {
      const { permissions, addressBook } = state.getState();
      if (!permissions.contacts) {
        throw new Error('listEntries requires the contacts permission');
      }
      return addressBook.slice();
    },
  };
}
