import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = 8000;
const BUNDLER_PORT = 8081;
const PREVIEW_PORT = 8082;
const PYTHON = 'poetry -C server run python';

function findLocalNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function checkServerPackages() {
  if (spawnSync(`${PYTHON} -c "import django"`, { shell: true }).status === 0) return;
  console.error(
    'Server packages are missing: install Poetry, then run `poetry -C server install`.',
  );
  process.exit(1);
}

function prepareDatabase(apiUrl) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { status } = spawnSync(`${PYTHON} -m dev prepare_database`, {
    shell: true,
    stdio: 'inherit',
    env: { DEMO_API_URL: apiUrl, DEMO_TIME_ZONE: timeZone, ...process.env },
  });
  if (status !== 0) process.exit(1);
}

const phoneApiUrl =
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${findLocalNetworkAddress() ?? 'localhost'}:${API_PORT}`;

checkServerPackages();
prepareDatabase(phoneApiUrl);

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Development build: http://${new URL(phoneApiUrl).hostname}:${BUNDLER_PORT}`);
console.log(`API: ${phoneApiUrl}`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON} -m dev serve --host 0.0.0.0 --port ${API_PORT} --reload`,
    },
    {
      name: 'phone',
      command: `npm --workspace isletta-mobile start -- --port ${BUNDLER_PORT}`,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl, EXPO_OFFLINE: '1' },
    },
    {
      name: 'preview',
      command: `npm --workspace isletta-mobile run preview -- --port ${PREVIEW_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`,
        EXPO_OFFLINE: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
await result.catch(() => process.exit(1));
