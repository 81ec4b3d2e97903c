const MAINLAND_MOBILE_PATTERN = /^(\+86)(1\d{2})(\d{4})(\d{4})$/;

/** Groups an E.164 mainland mobile number with no-break spaces. Other numbers are unchanged. */
export function formatPhoneNumber(phone) {
  return phone?.replace(MAINLAND_MOBILE_PATTERN, '$1\u00a0$2\u00a0$3\u00a0$4');
}
