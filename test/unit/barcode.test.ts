import {
  getBarcodeKey,
  hasValidCheckDigit,
  isScannableBarcode,
  normalizeBarcode,
} from '@/domain/barcode';

test.each([
  ['036000291452', '0036000291452'],
  ['0036000291452', '0036000291452'],
  ['3 017620 422003', '3017620422003'],
  ['96385074', '96385074'],
  ['04252614', '04252614'],
])('%p normalizes to %p', (text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

// One case for each zero-suppression rule of GS1's UPC-E.
test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('UPC-E %s is the same product as %s', (code, expected) => {
  expect(getBarcodeKey(code)).toBe(expected);
});

test.each([
  ['3017620422003', true],
  ['3017620422004', false],
  ['96385074', true],
  ['04252614', true],
])('the check digit of %s is valid: %p', (code, expected) => {
  expect(hasValidCheckDigit(code)).toBe(expected);
});

test.each(['', '1234567', '12345678901', '30176204220a3', '../12345678'])(
  '%p cannot be looked up',
  (text) => {
    expect(isScannableBarcode(text)).toBe(false);
  },
);
