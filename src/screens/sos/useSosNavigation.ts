import type { NavigationRef } from '../navigation/useSystemKeys';

export function useSosNavigation(_navigationRef: NavigationRef): void {}
