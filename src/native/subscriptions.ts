import type { Unsubscribe } from '../device/Unsubscribe';

export function toUnsubscribe(...subscriptions: { remove(): void }[]): Unsubscribe {
  return () => subscriptions.splice(0).forEach(subscription => subscription.remove());
}
