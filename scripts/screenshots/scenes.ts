import { LONG_RECIPE_ID } from '@/dev/generatedData';
import { createSampleId } from '@/dev/sampleData';
import { getBasicProductId } from '@/domain/food';
import backup from '@/test/fixtures/backup-v1.json';

import {
  chooseBackupFile,
  chooseCsvFile,
  failOnlineRequests,
  failStorageWrites,
  fillField,
  pickReplacement,
  pressControl,
  scrollToText,
  type Step,
} from './steps';

export type DataSetName =
  'empty' | 'sample' | 'imperial' | 'large' | 'edited' | 'damaged' | 'newer';

export type Scene = { name: string; dataSet: DataSetName; path: string; steps: Step[] };

function defineScene(name: string, dataSet: DataSetName, path: string, ...steps: Step[]): Scene {
  return { name, dataSet, path, steps };
}

const ONE_ROW_CSV = 'Date,Weight (kg)\n2026-03-02,77';
const BODY_FAT_PATH = '/calculators/body-fat';
const RECIPE_PATH = `/recipes/${createSampleId('recipe', 0)}`;
const BUTTER_PATH = `/products/${getBasicProductId('01001')}`;

export const SCENES: Scene[] = [
  defineScene('hub-empty', 'empty', '/'),
  defineScene('hub', 'sample', '/'),
  defineScene('body-fat-empty', 'empty', BODY_FAT_PATH),
  defineScene(
    'body-fat',
    'sample',
    BODY_FAT_PATH,
    fillField('Waist', '74'),
    scrollToText('Tape measurements'),
  ),
  defineScene('body-fat-scales', 'sample', BODY_FAT_PATH, scrollToText('Fitness ranges')),
  defineScene(
    'body-fat-notes',
    'sample',
    BODY_FAT_PATH,
    fillField('Age', '65'),
    fillField('Waist', '96'),
    scrollToText('Health ranges'),
  ),
  defineScene(
    'body-fat-failed',
    'imperial',
    BODY_FAT_PATH,
    pressControl('Male', 'radio'),
    fillField('Waist', '12'),
  ),
  defineScene(
    'body-fat-save',
    'sample',
    BODY_FAT_PATH,
    fillField('Waist', '73'),
    pressControl('Save to journal'),
  ),
  defineScene('bmi-empty', 'empty', '/calculators/bmi'),
  defineScene('bmi', 'sample', '/calculators/bmi'),
  defineScene(
    'bmi-failed',
    'sample',
    '/calculators/bmi',
    fillField('Weight', '72abc'),
    fillField('Height', '168'),
  ),
  defineScene('calories-empty', 'empty', '/calculators/calories'),
  defineScene('calories', 'sample', '/calculators/calories'),
  defineScene(
    'calories-no-deficit',
    'sample',
    '/calculators/calories',
    fillField('Weight', '47'),
    scrollToText('Goal'),
  ),
  defineScene('whr-empty', 'empty', '/calculators/whr', fillField('Waist', '')),
  defineScene('whr', 'sample', '/calculators/whr', scrollToText('Where you are')),

  defineScene('products-empty', 'empty', '/products'),
  defineScene('products', 'sample', '/products'),
  defineScene('products-online', 'sample', '/products', fillField('Search', 'oat')),
  defineScene(
    'products-failed',
    'sample',
    '/products',
    failOnlineRequests,
    fillField('Search', 'oat'),
  ),
  defineScene('products-no-matches', 'sample', '/products', fillField('Search', 'zzyzx')),
  defineScene(
    'products-basic',
    'sample',
    '/products',
    pressControl('Basic foods', 'radio'),
    fillField('Search', 'rice'),
  ),
  defineScene('product-empty', 'empty', '/products/new'),
  defineScene('product', 'sample', BUTTER_PATH, scrollToText('Nutrition')),
  defineScene(
    'product-failed',
    'empty',
    '/products/new',
    pressControl('Per serving', 'radio'),
    fillField('Serving size', '14'),
    fillField('Energy', '130'),
    pressControl('Save'),
    scrollToText('Nutrition'),
  ),
  defineScene(
    'product-incomplete',
    'empty',
    '/products/scan',
    fillField('Barcode', '2000000000039'),
    pressControl('Look up'),
  ),
  defineScene('product-delete', 'sample', BUTTER_PATH, pressControl('Delete')),
  defineScene('scan', 'empty', '/products/scan'),
  defineScene(
    'scan-failed',
    'empty',
    '/products/scan',
    fillField('Barcode', '2000000000992'),
    pressControl('Look up'),
  ),

  defineScene('substitute-empty', 'empty', '/substitute'),
  defineScene('substitute-picker', 'sample', '/substitute', pressControl('Original')),
  defineScene(
    'substitute-suggestions',
    'empty',
    '/substitute?usda=20045',
    scrollToText('Suggested swaps'),
  ),
  defineScene(
    'substitute',
    'empty',
    '/substitute?usda=20045',
    ...pickReplacement('quinoa', '20137'),
  ),
  defineScene(
    'substitute-comparison',
    'empty',
    '/substitute?usda=20045',
    ...pickReplacement('quinoa', '20137'),
    scrollToText('What changes'),
  ),
  defineScene(
    'substitute-failed',
    'empty',
    '/substitute?usda=01001',
    ...pickReplacement('olive oil', '04053'),
    pressControl('Protein', 'radio'),
  ),
  defineScene(
    'substitute-past-limit',
    'empty',
    '/substitute?usda=01001',
    ...pickReplacement('greek yogurt', '01256'),
    pressControl('Fat', 'radio'),
  ),

  defineScene('recipes-empty', 'empty', '/recipes'),
  defineScene('recipes', 'sample', '/recipes'),
  defineScene('recipe-empty', 'empty', '/recipes/new'),
  defineScene('recipe', 'sample', RECIPE_PATH),
  defineScene(
    'recipe-serving',
    'sample',
    RECIPE_PATH,
    fillField('Cooked weight', '1600'),
    scrollToText('One serving'),
  ),
  defineScene(
    'recipe-failed',
    'sample',
    RECIPE_PATH,
    fillField('Amount', '1,250'),
    pressControl('Save'),
  ),
  defineScene('recipe-outdated', 'edited', RECIPE_PATH, scrollToText('Ingredients')),
  defineScene('recipe-refresh', 'edited', RECIPE_PATH, pressControl('Refresh values')),
  defineScene(
    'recipe-scale',
    'sample',
    RECIPE_PATH,
    pressControl('Scale'),
    fillField('Servings', '50'),
  ),
  defineScene(
    'recipe-swap',
    'sample',
    RECIPE_PATH,
    pressControl('Swap Butter'),
    ...pickReplacement('olive oil', '04053'),
  ),
  defineScene('recipe-long', 'large', `/recipes/${LONG_RECIPE_ID}`, scrollToText('Ingredients')),

  defineScene('journal-empty', 'empty', '/journal'),
  defineScene(
    'journal-one-entry',
    'empty',
    '/journal',
    pressControl('New entry'),
    fillField('Weight', '80'),
    pressControl('Save'),
  ),
  defineScene('journal', 'sample', '/journal'),
  defineScene('journal-ten-years', 'large', '/journal', pressControl('All', 'radio')),
  defineScene('journal-waist', 'imperial', '/journal', pressControl('Waist', 'radio')),
  defineScene('entry-empty', 'empty', '/journal/new', pressControl('Save')),
  defineScene(
    'entry',
    'sample',
    `/journal/${createSampleId('entry', 1)}`,
    fillField('Thigh', '56'),
  ),
  defineScene(
    'entry-merge',
    'sample',
    '/journal/new',
    fillField('Weight', '66'),
    fillField('Note', 'Evening'),
    pressControl('Save'),
  ),
  defineScene('compare-empty', 'empty', '/journal/compare'),
  defineScene('compare', 'sample', '/journal/compare', pressControl('First and latest')),
  defineScene('compare-picker', 'sample', '/journal/compare', pressControl('To')),
  defineScene('import-empty', 'empty', '/journal/import'),
  defineScene(
    'import-question',
    'empty',
    '/journal/import',
    chooseCsvFile('Date,Weight\n02/03/2026,170'),
  ),
  defineScene(
    'import',
    'empty',
    '/journal/import',
    chooseCsvFile('Date,Weight (kg)\n2026-03-02,77\n2026-03-09,76.4\nsoon,76'),
  ),
  defineScene('import-failed', 'empty', '/journal/import', chooseCsvFile('Nothing here')),

  defineScene('profile-empty', 'empty', '/profile'),
  defineScene('profile', 'imperial', '/profile'),
  defineScene('profile-data', 'sample', '/profile', scrollToText('Your data')),
  defineScene('profile-failed', 'sample', '/profile', failStorageWrites, pressControl('Save')),
  defineScene(
    'import-columns',
    'empty',
    '/journal/import',
    chooseCsvFile(ONE_ROW_CSV),
    pressControl('Change columns'),
  ),
  defineScene(
    'import-done',
    'empty',
    '/journal/import',
    chooseCsvFile(ONE_ROW_CSV),
    pressControl('Import'),
  ),
  defineScene('restore', 'empty', '/profile', chooseBackupFile(JSON.stringify(backup))),
  defineScene('restore-conflict', 'sample', '/profile', chooseBackupFile(JSON.stringify(backup))),
  defineScene('restore-failed', 'sample', '/profile', chooseBackupFile('{}')),
  defineScene('erase', 'sample', '/profile', pressControl('Erase')),
  defineScene('about', 'empty', '/about'),
  defineScene('not-found', 'empty', '/nowhere'),
  defineScene('storage-damaged', 'damaged', '/'),
  defineScene('storage-newer', 'newer', '/'),
];
