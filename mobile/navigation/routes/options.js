// Not `presentation: 'modal'`: on iOS a native modal covers the app's dialogs, sheets and toasts.
export const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };
