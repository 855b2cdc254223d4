import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ContactWithPhone } from '../../services/people';
import type { LocationRouteParams, RecipientRouteParams } from './routes';
import { useTextableContacts } from './useTextableContacts';

/** Returns a function that opens `NewRecipient`. `onPick` receives the contact that it returns. */
export function useNewRecipient(onPick: (contact: ContactWithPhone) => unknown): () => void {
  const navigation =
    useNavigation<NavigationProp<LocationRouteParams, keyof RecipientRouteParams>>();
  const route = useRoute<RouteProp<RecipientRouteParams>>();
  const newContact = useTextableContacts().find(({ id }) => id === route.params?.newContactId);
  const pickContact = useEffectEvent(onPick);

  useEffect(() => {
    if (newContact !== undefined) {
      navigation.setParams({ newContactId: undefined });
      pickContact(newContact);
    }
  }, [navigation, newContact]);

  return () => navigation.navigate('NewRecipient', { returnRouteName: route.name });
}
