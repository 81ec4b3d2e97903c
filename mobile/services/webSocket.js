export const webSocket = {};
