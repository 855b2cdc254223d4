import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCommit } from '../../hooks/useSave';
import type { DataUpdate } from '../../storage/store';

/** Guards a form's draft, and returns a function that saves it and then closes the screen. */
export function useCommitAndClose(hasChanges: boolean): (update: DataUpdate) => Promise<void> {
  const navigation = useNavigation();
  const commit = useCommit();
  const disableDiscardGuard = useDiscardGuard(hasChanges);
  return async update => {
    // The Home key can remove the screen during the permission requests that precede a save.
    if ((await commit(update)) && navigation.isFocused()) {
      disableDiscardGuard();
      navigation.goBack();
    }
  };
}
