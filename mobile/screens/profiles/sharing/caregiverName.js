import { formatPhoneNumber } from '../../../locales/phoneFormatters';

/** Falls back to the phone number, which only the profile's owner receives. */
export function getCaregiverName(t, { displayName, phone }) {
  return displayName || formatPhoneNumber(phone) || t('profiles.sharing.unnamed');
}
