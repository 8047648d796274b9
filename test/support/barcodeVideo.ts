import { writeFileSync } from 'node:fs';

// EAN-13 set A patterns by digit, and the sets of the left half by leading digit.
const SET_A_PATTERNS =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const LEFT_HALF_SETS =
  'AAAAAA AABABB AABBAB AABBBA ABAABB ABBAAB ABBBAA ABABAB ABABBA ABBABA'.split(' ');

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MODULE_WIDTH = 4;

function encodeDigit(digit, setName) {
  if (setName === 'A') return SET_A_PATTERNS[digit];
  const invertedBits = [...SET_A_PATTERNS[digit]].map((bit) => (bit === '1' ? '0' : '1'));
  return (setName === 'B' ? invertedBits.reverse() : invertedBits).join('');
}

function encodeEan13(code) {
  const leftHalf = [...code.slice(1, 7)].map((digit, index) =>
    encodeDigit(digit, LEFT_HALF_SETS[code[0]][index]),
  );
  const rightHalf = [...code.slice(7)].map((digit) => encodeDigit(digit, 'C'));
  return ['101', ...leftHalf, '01010', ...rightHalf, '101'].join('');
}

/** Writes a one-frame Y4M video of `code` for Chromium's fake camera. */
export function writeBarcodeVideo(path, code) {
  const modules = encodeEan13(code);
  const margin = (FRAME_WIDTH - modules.length * MODULE_WIDTH) / 2;
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT).map((_, index) =>
    modules[Math.floor(((index % FRAME_WIDTH) - margin) / MODULE_WIDTH)] === '1' ? 16 : 235,
  );
  const header = Buffer.from(
    `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
  );
  writeFileSync(path, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
}
