import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ContactPicker } from '../../components/ContactPicker';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTextableContacts } from './useTextableContacts';

export function SendLocationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contacts = useTextableContacts();
  return (
    <Screen
      title={t('location.send.title')}
      subtitle={t('location.send.question')}
      actions={
        <BigButton
          label={t('location.send.typeNumber')}
          icon="dialpad"
          onPress={() => navigation.navigate('SendLocationNumber')}
        />
      }
    >
      {contacts.length === 0 ? (
        <EmptyState
          icon="account-multiple-outline"
          title={t('location.send.emptyTitle')}
          message={t('location.send.emptyMessage')}
        />
      ) : (
        <ContactPicker
          contacts={contacts}
          onPick={({ id, phone }) =>
            navigation.navigate('SendLocationPreview', { phone, contactId: id })
          }
        />
      )}
    </Screen>
  );
}
