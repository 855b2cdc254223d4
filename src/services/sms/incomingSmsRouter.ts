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

/** Some networks omit the "+", so `address` can have a national and an international reading. */
function listSenderReadings(address: string, region: string | null): string[] {
  return [address, `+${address}`]
    .map(candidate => normalizePhoneNumber(candidate, region))
    .flatMap(result => (result.isValid ? result.phone : []));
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
    const readings = listSenderReadings(message.from, simCard?.region ?? context.getRegion());
    await Promise.allSettled(
      listeners.map(async listener => {
        const from = readings.find(reading => listener.getSenders().includes(reading));
        if (from !== undefined) {
          await listener.handleMessage({ ...message, from });
        }
      }),
    );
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
