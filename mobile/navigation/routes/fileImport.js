export const FILE_IMPORT_ROUTES = [];
