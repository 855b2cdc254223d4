import type { MessagingContext } from '../MessagingContext';

export function createSharingService(_context: MessagingContext) {
  return {};
}
