const SCANNABLE_PATTERN = /^(\d{8}|\d{12,14})$/;
const STORABLE_PATTERN = /^\d{8,40}$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Removes the spaces and hyphens that packs print between digit groups. */
function stripSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

export function isScannableBarcode(text: string): boolean {
  return SCANNABLE_PATTERN.test(stripSeparators(text));
}

/** Open Food Facts also holds shop-internal codes of other lengths. */
export function isStorableBarcode(text: string): boolean {
  return STORABLE_PATTERN.test(stripSeparators(text));
}

/** Pads to 8 or 13 digits as Open Food Facts does, so UPC-A and its EAN-13 form are equal. */
export function normalizeBarcode(text: string): string {
  const digits = stripSeparators(text).replace(/^0+/, '');
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
}

function isCheckDigitValid(digits: string): boolean {
  const checksum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return checksum % 10 === 0;
}

/** The last digit of a six-digit UPC-E payload selects where the zeros were removed. */
function expandUpcEPayload(payload: string): string {
  const lastDigit = payload.slice(5);
  if (lastDigit <= '2') return `${payload.slice(0, 2)}${lastDigit}0000${payload.slice(2, 5)}`;
  if (lastDigit === '3') return `${payload.slice(0, 3)}00000${payload.slice(3, 5)}`;
  if (lastDigit === '4') return `${payload.slice(0, 4)}00000${payload.slice(4, 5)}`;
  return `${payload.slice(0, 5)}0000${lastDigit}`;
}

/** Returns the 13-digit form of a valid UPC-E code, and any other normalized code unchanged. */
function expandUpcE(code: string): string {
  if (!UPC_E_PATTERN.test(code)) return code;
  const expandedCode = `0${code[0]}${expandUpcEPayload(code.slice(1, 7))}${code[7]}`;
  return isCheckDigitValid(expandedCode) ? expandedCode : code;
}

export function hasValidCheckDigit(code: string): boolean {
  return isCheckDigitValid(expandUpcE(code));
}

/** Equal for every form of one code. Some scanners report UPC-E as printed and others expand it. */
export function getBarcodeKey(code: string): string {
  return expandUpcE(normalizeBarcode(code));
}
