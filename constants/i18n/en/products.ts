import type { LabelInput } from '@/domain/labelValues';
import type { Basis } from '@/domain/nutrients';
import type { ValueWarning } from '@/domain/valueWarnings';

import { formatCount, formatGrouped, formatList } from '../format';
import { nutrients } from './nutrients';

function listValueNames(bases: Basis[]): string {
  return formatList(bases.map((basis) => nutrients.labels[basis].toLowerCase()));
}

export const products = {
  title: 'Products',
  search: 'Search foods',
  segmentGroup: 'Food list',
  saved: 'My products',
  basic: 'Basic foods',
  basicWithCount: (count: number) => `Basic foods (${formatGrouped(count)})`,
  recent: 'Recent products',
  everyday: 'Everyday foods',
  online: 'Online',
  savedCount: (count: number) => formatCount(count, 'saved product'),
  matchCount: (count: number) => formatCount(count, 'match', 'matches'),
  showAll: (count: number) => `Show all ${formatGrouped(count)}`,
  sectionAnnotations: {
    saved: 'per 100 g',
    basic: 'USDA · per 100 g',
    online: 'Open Food Facts · per 100 g',
  },
  addManually: 'Add manually',
  scan: 'Scan a barcode',
  badges: { saved: 'Saved', incomplete: 'Incomplete', review: 'Check values' },
  unnamed: 'Unnamed product',
  portion: (label: string, grams: string) => `${label}, ${grams}`,
  empty: {
    title: 'No products yet',
    message: 'Scan or type in a label, or start with the built-in foods.',
    action: 'Browse basic foods',
  },
  noMatches: {
    title: 'No matches',
    message: 'Try another word, or type in the values from the label.',
    action: (name: string) => `Add “${name}”`,
  },
  basicMatches: (count: number) => `See ${formatCount(count, 'basic food')}`,
  basicMatchesHint: 'Built in, and always available',
  basicLoading: 'Opening basic foods',
  onlineSearch: {
    action: 'Search online',
    hint: 'Branded foods, from Open Food Facts',
    loading: 'Searching online',
    noMatches: 'No matches online',
    offline: 'Offline – showing saved products only',
    offlineInPicker: 'Offline – showing saved and basic foods only',
    busy: 'Open Food Facts is busy right now.',
    rateLimited: 'Open Food Facts allows only a few requests a minute. Try again shortly.',
  },
  credits: {
    online: 'Data from Open Food Facts (ODbL)',
    basic: 'Data from USDA SR28 (public domain)',
  },
  form: {
    titles: { manual: 'New product', online: 'Online product', basic: 'Basic food' },
    storedTitle: 'Product',
    name: 'Name',
    brand: 'Brand',
    barcode: 'Barcode',
    barcodeInvalid: 'Enter the digits under the barcode, at least 8',
    barcodeTaken: (name: string) => `“${name}” already has this barcode`,
    valuesTitle: 'Nutrition',
    labelBasisGroup: 'Values are',
    labelBases: { per100g: 'Per 100 g', perServing: 'Per serving' } satisfies Record<
      LabelInput['labelBasis'],
      string
    >,
    servingSize: 'Serving size',
    valueRequired: 'Enter a number, or 0 for none',
    summaryCaption: 'In 100 g',
    aboveLimit: (value: string, limit: string) =>
      `That is ${value} per 100 g. The most is ${limit}.`,
    limitOffer: 'Labels round their numbers, which can push a value just past its limit.',
    acceptLimits: (limits: string[]) => `Use ${formatList([...new Set(limits)])}`,
    macroSum: (sum: number, limit: number) =>
      `Protein, carbohydrate and fat add up to ${sum} g per 100 g. Together they cannot pass ${limit} g.`,
    valueWarnings: {
      energyMismatch:
        'The energy does not fit the protein, carbohydrate and fat. Unless this holds alcohol, check that it is in kcal, not kJ.',
      sugarAboveCarbs: 'Sugar is part of carbohydrate, so it should not be the larger of the two.',
    } satisfies Record<ValueWarning, string>,
    incomplete: (bases: Basis[]) =>
      `Not listed per 100 g: ${listValueNames(bases)}. Check the label, and correct each 0 below.`,
    confirmMissing: (bases: Basis[]) => ({
      title: 'Confirm the missing values',
      message: `Not listed, and saved as 0 unless you correct it: ${listValueNames(bases)}.`,
      confirmLabel: 'Confirm values',
    }),
    confirmSave: {
      title: 'Save this product first?',
      message: 'A swap uses saved values.',
      confirmLabel: 'Save and continue',
    },
    saveAndUse: 'Save and use',
    saved: 'Product saved',
    delete: 'Delete product',
    deleted: 'Product deleted',
    deleteTitle: 'Delete this product?',
    deleteMessage: (recipeCount: number) =>
      recipeCount === 0
        ? 'No recipe uses it.'
        : `It is used in ${formatCount(recipeCount, 'recipe')}. Recipes keep their totals.`,
  },
  scanner: {
    title: 'Scan',
    instruction: 'Hold the barcode inside the frame',
    starting: 'Starting the camera',
    barcodeHint: 'Type the digits under the bars',
    barcodeInvalid: 'Enter the 8, 12 or 13 digits under the barcode',
    lookUp: 'Look up',
    lookingUp: 'Looking it up',
    notFound: 'Barcode not found',
    notFoundMessage: 'Open Food Facts does not know this one yet. You can add it from its label.',
    checkDigitMessage:
      'One of the digits looks wrong. Check them, or add the product from its label.',
    camera: {
      undetermined: {
        title: 'Scan with your camera',
        message: 'It only reads the barcode. No picture is saved or sent.',
      },
      denied: {
        title: 'Camera access is off',
        message: 'Allow the camera for Tapespoon in your settings, or type the barcode.',
      },
      unavailable: { title: 'No camera available', message: 'You can type the barcode instead.' },
    },
    retryCamera: 'Try the camera again',
    allowCamera: 'Allow camera',
    openSettings: 'Open settings',
  },
};
