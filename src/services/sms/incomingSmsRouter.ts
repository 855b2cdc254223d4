import type { IncomingSms } from '../../device/SmsGateway';
import { normalizePhoneNumber } from '../../utils/phoneNumber';
import type { ServiceContext } from '../ServiceContext';

/** The national and international forms of a mobile number share at least this many digits. */
const FILTER_SUFFIX_LENGTH = 5;

export interface IncomingSmsListener {
  /** The E.164 numbers to listen to now. It must derive from stored data. */
  getSenders(): string[];
  /** `message.from` is the element of `getSenders()` that equals the whole normalised sender. */
  handleMessage(message: IncomingSms): Promise<void>;
}

/** Delivers each incoming SMS to the listeners that expect its sender, and discards the rest. */
export interface IncomingSmsRouter {
  register(listener: IncomingSmsListener): void;
  /** Sets the native filter, then keeps it current. Call it once every listener is registered. */
  start(): void;
}

function normalizeSender(address: string, region: string | null): string | null {
  // Some networks deliver an international number with a 00 prefix, or with no prefix.
  const internationalForm = `+${address.replace(/^00/, '')}`;
  for (const candidate of [address, internationalForm]) {
    const result = normalizePhoneNumber(candidate, region);
    if (result.isValid) {
      return result.phone;
    }
  }
  return null;
}

export function createIncomingSmsRouter(context: ServiceContext): IncomingSmsRouter {
  const { device, store, deviceStatus } = context;
  const listeners: IncomingSmsListener[] = [];
  let filterKey: string | undefined;

  function updateFilter(): void {
    const suffixes = listeners
      .flatMap(listener => listener.getSenders())
      .map(phone => phone.slice(-FILTER_SUFFIX_LENGTH));
    if (store.getState().isLoaded && suffixes.join() !== filterKey) {
      filterKey = suffixes.join();
      device.sms.setIncomingFilter(suffixes);
    }
  }

  async function routeMessage(message: IncomingSms): Promise<void> {
    if (!store.getState().isLoaded) {
      await store.synchronize();
    }
    const simCard = deviceStatus
      .getState()
      .simCards.find(({ subscriptionId }) => subscriptionId === message.subscriptionId);
    const from = normalizeSender(message.from, simCard?.region ?? context.getRegion());
    if (from !== null) {
      await Promise.allSettled(
        listeners
          .filter(listener => listener.getSenders().includes(from))
          .map(listener => listener.handleMessage({ ...message, from })),
      );
    }
  }

  return {
    register(listener) {
      listeners.push(listener);
    },
    start() {
      device.sms.onIncoming(routeMessage);
      store.subscribe(updateFilter);
      updateFilter();
    },
  };
}
