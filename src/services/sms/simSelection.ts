import type { ServiceContext } from '../ServiceContext';

/** Names a SIM whenever one is known, because "ask every time" blocks a send or a call. */
export function selectSubscriptionId(
  { store, deviceStatus }: ServiceContext,
  channel: 'sms' | 'call',
  preferredId: number | null = null,
): number | null {
  const { simCards, defaultSmsSubscriptionId, defaultVoiceSubscriptionId } =
    deviceStatus.getState();
  const defaultIds =
    channel === 'sms'
      ? [defaultSmsSubscriptionId, defaultVoiceSubscriptionId]
      : [defaultVoiceSubscriptionId, defaultSmsSubscriptionId];
  const activeIds = simCards.map(simCard => simCard.subscriptionId);
  const candidateIds = [preferredId, store.getData().settings.simSubscriptionId, ...defaultIds];
  const activeId = candidateIds.find(id => id !== null && activeIds.includes(id)) ?? activeIds[0];
  // Without the phone permission `activeIds` is empty, but the defaults are still readable.
  return activeId ?? defaultIds.find(id => id !== null) ?? null;
}
