import path from 'node:path';

import { buildSync } from 'esbuild';

// uuid's Node build hashes natively; the phone gets the one that hashes in JavaScript.
const PHONE_MODULES = { uuid: './node_modules/uuid/dist/esm-browser/index.js' };

/** Returns the path of a bundle of `filePath`. Node cannot resolve the app's extensionless imports. */
export function bundleScript(filePath) {
  const { dir, name } = path.parse(filePath);
  const outfile = path.join(dir, 'dist', `${name}.js`);
  buildSync({
    entryPoints: [filePath],
    outfile,
    bundle: true,
    platform: 'node',
    alias: PHONE_MODULES,
  });
  return outfile;
}
