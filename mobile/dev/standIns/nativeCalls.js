// End-to-end tests read this list, and the preview's side panel shows its latest item.
window.nativeCalls = [];

/** Records an action that a phone would perform outside the app. */
export function recordNativeCall(name, detail) {
  window.nativeCalls.push({ name, detail });
}
