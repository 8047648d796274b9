import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getLaunchOptions } from '@/scripts/chromium';

import { writeBarcodeVideo } from '../support/barcodeVideo';
import { expect, getField, openApp, test } from './fixtures';

const VIDEO_PATH = join(tmpdir(), 'tapespoon-barcode.y4m');

test.use({
  permissions: ['camera'],
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});

test('a barcode in front of the camera opens its product after one request', async ({
  page,
  openFoodFacts,
}) => {
  writeBarcodeVideo(VIDEO_PATH, '3017620422003');
  await openApp(page, '/products/scan');

  await expect(getField(page, 'Name')).toHaveValue('Nutella');
  expect(openFoodFacts.requestUrls).toHaveLength(1);
});
