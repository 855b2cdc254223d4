import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { MAX_PIN_ATTEMPTS } from '../../constants/pin';
import { useServices } from '../../hooks/useServices';
import { KeypadScreen } from './KeypadScreen';
import { PinKeypad } from './PinKeypad';
import { useLockoutSeconds } from './useLockoutSeconds';

export function PinPrompt() {
  const { t } = useTranslation();
  const { pin: pinService, store } = useServices();
  const lockoutSeconds = useLockoutSeconds();
  const [isVerifying, setIsVerifying] = useState(false);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => Keyboard.dismiss(), []);

  async function verifyPin(pin: string): Promise<void> {
    setIsVerifying(true);
    setError(null);
    try {
      await pinService.verifyPin(pin);
      const { failedAttemptCount } = store.getData().pinLockout;
      if (failedAttemptCount > 0) {
        setError(t('pin.wrong', { count: MAX_PIN_ATTEMPTS - failedAttemptCount }));
      }
    } catch {
      setError(t('pin.checkFailed'));
    }
    setIsVerifying(false);
  }

  // The lockout is stored before the last attempt is verified, and that attempt can succeed.
  const isLockedOut = lockoutSeconds > 0 && !isVerifying;
  return (
    <KeypadScreen title={t('pin.promptTitle')} note={t('pin.noRecovery')}>
      {isLockedOut ? (
        <EmptyState
          icon="lock-clock"
          title={t('pin.lockedTitle')}
          message={t('pin.lockedMessage', { count: lockoutSeconds })}
        />
      ) : (
        <PinKeypad onSubmit={verifyPin} error={error} />
      )}
    </KeypadScreen>
  );
}
