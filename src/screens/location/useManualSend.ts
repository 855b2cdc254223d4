import { useState } from 'react';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import { useServices } from '../../hooks/useServices';
import { buildManualMessage, type ManualNote } from '../../services/sharing/locationMessages';
import type { DispatchResult } from '../../services/sms/smsDispatcher';
import { createId } from '../../utils/ids';
import { useLocationFix } from './useLocationFix';

export type ManualSendStatus = { outcome: 'idle' | 'pending' } | DispatchResult;

/** The state of one message to `phone`. `body` is both the preview and the text that is sent. */
export function useManualSend(phone: string, note: ManualNote) {
  const services = useServices();
  const requestPermission = useRequestPermission();
  const [logEntryId] = useState(createId);
  const [status, setStatus] = useState<ManualSendStatus>({ outcome: 'idle' });
  const isSubmitted = status.outcome === 'pending' || status.outcome === 'sent';
  const { isLocating, fix, restartSearch } = useLocationFix(isSubmitted);
  const body = buildManualMessage(services, note, fix);

  async function sendMessage(): Promise<void> {
    setStatus({ outcome: 'pending' });
    // The send is attempted after a refusal too, so that the refusal is shown and logged.
    if (!services.deviceStatus.getState().permissions.sendSms) {
      await requestPermission('sendSms');
    }
    setStatus(await services.sharing.sendManualMessage({ logEntryId, phone, body, fix }));
  }

  return { status, body, isLocating, hasFix: fix !== null, restartSearch, sendMessage };
}
