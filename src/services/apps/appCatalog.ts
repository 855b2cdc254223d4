import type { ServiceContext } from '../ServiceContext';

export function createAppCatalog(_context: ServiceContext) {
  return {};
}
