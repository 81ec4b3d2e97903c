import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildSync } from 'esbuild';

/** Imports a module of benchmarks/support. Node cannot resolve the app's extensionless imports. */
export function importBundled(fileName) {
  const entryPoint = path.join(import.meta.dirname, '../benchmarks/support', fileName);
  const outfile = path.join(import.meta.dirname, '../benchmarks/dist', fileName);
  buildSync({ entryPoints: [entryPoint], outfile, bundle: true, platform: 'node' });
  return import(pathToFileURL(outfile));
}
