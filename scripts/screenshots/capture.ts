import { chromium, type Browser } from '@playwright/test';

import { DATA_SIZES, generateData } from '@/dev/generatedData';
import { createSampleData } from '@/dev/sampleData';
import { createStorageItems } from '@/dev/storageItems';
import { createBasicFoodCatalog } from '@/services/basicFoods/catalog';
import { fulfillFromRecords } from '@/test/support/onlineRoute';

import { getLaunchOptions } from '../chromium';
import { createSeededPage, serveBuild } from '../webApp';
import { SCENES, type DataSetName, type Scene } from './scenes';

type DataSets = Record<DataSetName, Record<string, string>>;

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_TIME_MS = 700;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];

async function createDataSets(): Promise<DataSets> {
  const catalog = await createBasicFoodCatalog();
  const sample = createSampleData(catalog);
  // Deletes the first product of the first recipe and edits the second.
  const editedProducts = sample.products
    .slice(1)
    .map((product, index) => (index === 0 ? { ...product, kcal100: 350 } : product));
  return {
    empty: {},
    sample: createStorageItems(sample),
    imperial: createStorageItems({
      ...sample,
      profile: { ...sample.profile, unitSystem: 'imperial' },
    }),
    large: createStorageItems(
      generateData(catalog, { ...DATA_SIZES.usual, entryCount: DATA_SIZES.large.entryCount }),
    ),
    edited: createStorageItems({ ...sample, products: editedProducts }),
    damaged: { ...createStorageItems(sample), 'tapespoon/profile': '{"version":1,"da' },
    newer: { 'tapespoon/profile': '{"version":99}' },
  };
}

async function captureScene(browser: Browser, baseURL: string, dataSets: DataSets, scene: Scene) {
  const captures = VIEWPORTS.map(async (viewport) => {
    const page = await createSeededPage(
      browser,
      { baseURL, viewport, deviceScaleFactor: 2 },
      dataSets[scene.dataSet],
    );
    await page.route(/^https:/, fulfillFromRecords);
    await page.goto(scene.path);
    await page.getByRole('heading', { level: 1 }).waitFor();
    for (const runStep of scene.steps) await runStep(page);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewport.width}/${scene.name}.png` });
    await page.close();
  });
  await Promise.all(captures);
}

/** The optional argument is a regular expression that selects scenes by name. */
async function captureScenes() {
  const namePattern = new RegExp(process.argv[2] ?? '');
  const dataSets = await createDataSets();
  const server = await serveBuild('dist');
  const browser = await chromium.launch(getLaunchOptions());

  for (const scene of SCENES.filter(({ name }) => namePattern.test(name))) {
    console.log(scene.name);
    await captureScene(browser, server.baseURL, dataSets, scene);
  }
  await browser.close();
  server.close();
}

void captureScenes();
