import type { ServiceContext } from '../ServiceContext';

export function startLockScreenSync(_context: ServiceContext) {}
