/**
 * Translates an error by its `code`, interpolating its optional `values`.
 * Each area's locale file lists its codes under `errors`.
 */
export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown'], error.values);
}
