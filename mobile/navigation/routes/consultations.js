export const CONSULTATION_ROUTES = [];
