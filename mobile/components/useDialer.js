import { useToast } from './toast';
import { useServices } from '../store/dependencies';

/** Returns a function that opens the dialler, or shows the number if this device cannot call. */
export function useDialer() {
  const { linking } = useServices();
  const { showError } = useToast();
  return (phoneNumber) =>
    linking
      .dialNumber(phoneNumber)
      .catch(() => showError({ code: 'dial_failed', values: { phoneNumber } }));
}
