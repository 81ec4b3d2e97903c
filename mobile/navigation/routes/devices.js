export const DEVICE_ROUTES = [];
