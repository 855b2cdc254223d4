import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Rejects without CALL_PHONE. */
  placeCall(phone: string, useSpeaker: boolean, subscriptionId: number | null): Promise<void>;
  openDialer(phone: string): Promise<boolean>;
  showInCallScreen(): void;
  /** Returns a `TelephonyManager.CALL_STATE_*` value. */
  getCallState(): number;
  readonly onCallStateChange: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PorchlightDialer');
