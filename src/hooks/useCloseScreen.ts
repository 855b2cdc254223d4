import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that pops the calling screen, unless a Home intent or SOS has displaced it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
