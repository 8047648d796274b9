import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves an exported web build on a free loopback port. */
export async function serveBuild(directory: string) {
  const server = createServer(sirv(directory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { baseURL: `http://127.0.0.1:${port}`, close: () => server.close() };
}

/** Opens a page in a new context whose storage holds `storageItems`. The app is not loaded yet. */
export async function createSeededPage(
  browser: Browser,
  options: BrowserContextOptions,
  storageItems: Record<string, string>,
): Promise<Page> {
  const page = await browser.newPage({ locale: 'en-GB', ...options });
  await page.goto('/metadata.json');
  await page.evaluate((items) => {
    for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
  }, storageItems);
  return page;
}
