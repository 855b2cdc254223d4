import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import type { AddressBookEntry, AddressBookPhone } from '../../device/AddressBook';
import { useRegion } from '../../hooks/useRegion';
import { getEntryTitle, listPhoneChoices } from '../../services/contacts/addressBookImport';

const PHONE_TYPE_ICONS: Record<AddressBookPhone['type'], IconName> = {
  mobile: 'cellphone',
  home: 'home',
  work: 'briefcase',
  other: 'phone',
};

interface PhoneChoiceListProps {
  entry: AddressBookEntry;
  onSelect(phone: string): unknown;
  onBack(): void;
}

export function PhoneChoiceList({ entry, onSelect, onBack }: PhoneChoiceListProps) {
  const { t } = useTranslation();
  const phones = listPhoneChoices(entry, useRegion());
  return (
    <Screen
      title={t('contacts.import.chooseNumber')}
      subtitle={getEntryTitle(entry)}
      onBack={onBack}
    >
      {phones.map(({ type, number }) => (
        <NavigationRow
          key={number}
          icon={PHONE_TYPE_ICONS[type]}
          title={t(`contacts.import.phoneTypes.${type}`)}
          detail={number}
          onPress={() => onSelect(number)}
        />
      ))}
    </Screen>
  );
}
