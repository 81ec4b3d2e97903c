/** Calls an RTK Query endpoint from a thunk, bypassing the cache, and returns the response body. */
export function callEndpoint(endpoint, argument) {
  const options = { forceRefetch: true, subscribe: false, track: false };
  return (dispatch) => dispatch(endpoint.initiate(argument, options)).unwrap();
}
