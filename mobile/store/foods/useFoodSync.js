export function useFoodSync() {}
