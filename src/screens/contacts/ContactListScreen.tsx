import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useRegion } from '../../hooks/useRegion';
import { useStoredData } from '../../hooks/useStoredData';
import { sortContacts } from '../../services/people';
import type { Contact } from '../../storage/records/contact';
import { formatPhoneNumber } from '../../utils/phoneNumber';

export function ContactListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const region = useRegion();
  const contacts = sortContacts(useStoredData(data => data.contacts));
  const contactsWithTile = contacts.filter(({ tilePosition }) => tilePosition !== null);
  const contactsWithoutTile = contacts.filter(({ tilePosition }) => tilePosition === null);

  function renderRow({ id, name, phone, email, photoUri }: Contact) {
    return (
      <NavigationRow
        key={id}
        title={name}
        detail={phone === null ? (email ?? undefined) : formatPhoneNumber(phone, region)}
        leading={<Avatar photoUri={photoUri} />}
        onPress={() => navigation.navigate('ContactEditor', { contactId: id })}
      />
    );
  }

  const addButton = (
    <BigButton
      label={t('common.add')}
      icon="account-plus"
      variant="primary"
      onPress={() => navigation.navigate('ContactEditor', {})}
    />
  );
  return (
    <Screen title={t('contacts.list.title')} barAction={addButton}>
      {contacts.length === 0 && (
        <EmptyState
          icon="account-multiple-outline"
          title={t('contacts.list.emptyTitle')}
          message={t('contacts.list.emptyMessage')}
        />
      )}
      {contactsWithTile.map(renderRow)}
      {contactsWithoutTile.length > 0 && (
        <SectionHeading>{t('contacts.tiles.notOnHome')}</SectionHeading>
      )}
      {contactsWithoutTile.map(renderRow)}
    </Screen>
  );
}
