import type { MessagingContext } from '../MessagingContext';

export function createSosService(_context: MessagingContext) {
  return {};
}
