import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/**
 * Returns a function that reports whether the calling screen is still in the stack. A Home intent
 * can remove it during any `await`. Outside the navigator, the result is always `true`.
 */
export function useIsScreenOpen(): () => boolean {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  return useCallback(
    () => navigation?.getState().routes.some(({ key }) => key === routeKey) ?? true,
    [navigation, routeKey],
  );
}
