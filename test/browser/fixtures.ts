import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { createStorageItems } from '@/dev/storageItems';

import { fulfillFromRecords } from '../support/onlineRoute';

export const OPEN_FOOD_FACTS_ORIGIN = 'https://world.openfoodfacts.org';

export const test = baseTest.extend({
  /** Mocks Open Food Facts, and fails the test on a request to any host but it and the app. */
  openFoodFacts: [
    async ({ context, baseURL }, runTest) => {
      const mock = { requestUrls: [], handleRoute: fulfillFromRecords };
      const foreignUrls = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          const url = new URL(route.request().url());
          if (url.origin !== OPEN_FOOD_FACTS_ORIGIN) {
            foreignUrls.push(url.href);
            return route.abort();
          }
          mock.requestUrls.push(url);
          return mock.handleRoute(route);
        },
      );
      await runTest(mock);
      expect(foreignUrls, 'requests to other hosts').toEqual([]);
    },
    { auto: true },
  ],

  /** Fails the test on a console error. The browser's own log of a failed request is not one. */
  consoleErrors: [
    async ({ context }, runTest) => {
      const errors = [];
      context.on('weberror', (webError) => errors.push(webError.error().message));
      context.on('console', (message) => {
        const isRequestLog = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isRequestLog) errors.push(message.text());
      });
      await runTest(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens `path` with `records` and any `rawItems` already in storage. */
export async function openApp(page, path, records = {}, rawItems = {}) {
  await page.goto('/metadata.json');
  await page.evaluate(
    (items) => Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value)),
    { ...createStorageItems(records), ...rawItems },
  );
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

function createPrefixPattern(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: createPrefixPattern(label) });
}

export function getButton(scope, label) {
  return scope.getByRole('button', { name: createPrefixPattern(label) });
}

export function getRadio(scope, label) {
  return scope.getByRole('radio', { name: createPrefixPattern(label) });
}

export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(scope, label).fill(text);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => ({ id, html: nodes.map((node) => node.html) }))).toEqual(
    [],
  );
}

export { expect };

/** Opens the food picker with `buttonLabel` and picks the food whose name starts with `name`. */
export async function pickFood(page, buttonLabel, name) {
  await getButton(page, buttonLabel).click();
  const picker = page.getByRole('dialog');
  await getField(picker, 'Search').fill(name);
  await getButton(picker, name).first().click();
}

export async function pressDialogButton(page, label) {
  await getButton(page.getByRole('dialog'), label).click();
}

export async function swipeLeft(row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(x + width / 2 - 140, y + height / 2, { steps: 12 });
  await mouse.up();
}

/** The records of one collection, read from the browser's storage. */
export function readStoredRecords(page, collectionName) {
  return page.evaluate(
    (prefix) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, value]) => JSON.parse(value).data),
    `tapespoon/${collectionName}`,
  );
}

/** Not awaited, because page.goBack() never resolves when the app cancels the navigation. */
export function pressBrowserBack(page) {
  page.goBack().catch(() => {});
}
