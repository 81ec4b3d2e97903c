import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

export const OPEN_API = parse(
  readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'),
);

/** Returns the schema of one field, such as `getFieldSchema('LogEntryRequest', 'carbsG')`. */
export function getFieldSchema(componentName, fieldName) {
  return OPEN_API.components.schemas[componentName].properties[fieldName];
}
