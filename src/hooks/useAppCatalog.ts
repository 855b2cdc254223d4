import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AppCatalogState } from '../services/apps/appCatalog';
import { useServices } from './useServices';

/** Starts the catalog after the first render. `selector` must not build a new object. */
export function useAppCatalog<Value>(selector: (state: AppCatalogState) => Value): Value {
  const { appCatalog } = useServices();
  useEffect(() => appCatalog.start(), [appCatalog]);
  return useStore(appCatalog, selector);
}
