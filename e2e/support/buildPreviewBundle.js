import { request } from '@playwright/test';

import { PREVIEW_URL } from './environment';

const COLD_BUILD_TIMEOUT_MS = 15 * 60_000;

/** Requests the bundle once, so that its cold build does not count against a test's timeout. */
export default async function buildPreviewBundle() {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: COLD_BUILD_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);
  const response = await client.get(bundlePath);
  if (!response.ok()) throw new Error(`Preview bundle failed: ${await response.text()}`);
  await client.dispose();
}
