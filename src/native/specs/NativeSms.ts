import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `resultCodes` has one element for each part that the radio reported on. */
export type SendReport = { partCount: number; resultCodes: number[] };

export interface Spec extends TurboModule {
  /**
   * Resolves when every part has a result, when one fails, or after `timeoutMs`. Rejects with the
   * exception's class name as `code` if Android refuses the message.
   */
  send(
    phone: string,
    body: string,
    subscriptionId: number | null,
    timeoutMs: number,
  ): Promise<SendReport>;
  setIncomingFilter(senderSuffixes: string[]): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightSms');
