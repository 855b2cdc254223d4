import { useTranslation } from 'react-i18next';
import { placeCall } from '../services/contacts/phoneCall';
import { formatPhoneNumber } from '../utils/phoneNumber';
import { useDialogs } from './useDialogs';
import { useRegion } from './useRegion';
import { useServices } from './useServices';

/** Returns functions that start a call, a text message or an email, and show any failure. */
export function useContactActions() {
  const { t } = useTranslation();
  const services = useServices();
  const region = useRegion();
  const { showMessage } = useDialogs();
  const { composer } = services.device;

  function showFailure(action: 'call' | 'message' | 'email', recipient: string): Promise<void> {
    return showMessage({
      title: t(`contacts.failures.${action}.title`),
      message: t(`contacts.failures.${action}.message`, { recipient }),
    });
  }

  return {
    async callNumber(phone: string): Promise<void> {
      if ((await placeCall(services, phone)) === 'failed') {
        await showFailure('call', formatPhoneNumber(phone, region));
      }
    },
    async composeSms(phone: string): Promise<void> {
      if (!(await composer.composeSms(phone))) {
        await showFailure('message', formatPhoneNumber(phone, region));
      }
    },
    async composeEmail(address: string): Promise<void> {
      if (!(await composer.composeEmail(address))) {
        await showFailure('email', address);
      }
    },
  };
}
