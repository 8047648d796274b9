import type { CircumferenceKey } from '@/domain/measurements';
import type { Sex } from '@/domain/profile';

/** The centre and half width of a tape loop. */
export type TapeSite = { x: number; y: number; radius: number };

type FigureShape = {
  headPath: string;
  /** The right half of the body. x = 0 is the centre line. */
  halfBodyPath: string;
  navelY: number;
  sites: Record<CircumferenceKey, TapeSite>;
};

export const FIGURE_WIDTH = 108;
export const FIGURE_HEIGHT = 276;

export const FIGURE_SHAPES: Record<Sex, FigureShape> = {
  male: {
    headPath:
      'M0 3 C9 3 13.5 9 13.5 18 C13.5 29 8 37 0 37 C-8 37 -13.5 29 -13.5 18 C-13.5 9 -9 3 0 3 Z',
    halfBodyPath: [
      'M-0.5 30 L8 30 L8 42 C9 48 18 50 28 53 C36 55 39 62 39.5 71',
      'C41 82 42 92 42.5 102 C46 112 46.5 126 46.5 139 C50 146 50 156 46 160 C41 159 39.5 148 40 140',
      'C37 128 32.5 116 31.5 104 C30 96 28.5 88 27.5 81',
      'C26.5 94 23 102 23 114 C23 124 26 132 26.5 146 C27.5 164 25 184 22.5 200',
      'C25.5 214 24 232 19 256 C19.5 263 25 267 25 270 C24 273 12 273 10 271 C9 267 10.5 261 10.5 256',
      'C8 238 6 216 8 200 C5 184 2.5 168 2 154 C1.8 152 1 151 -0.5 151 Z',
    ].join(' '),
    navelY: 118,
    sites: {
      neckCm: { x: 0, y: 42, radius: 8.5 },
      chestCm: { x: 0, y: 76, radius: 27.5 },
      armCm: { x: 35, y: 88, radius: 6.5 },
      waistCm: { x: 0, y: 116, radius: 23.5 },
      hipCm: { x: 0, y: 142, radius: 26.5 },
      thighCm: { x: 14.8, y: 163, radius: 12 },
      calfCm: { x: 15.6, y: 220, radius: 8.5 },
    },
  },
  female: {
    headPath: [
      'M0 7 C8.5 7 12.5 13 12.5 21 C12.5 31 7 39 0 39 C-7 39 -12.5 31 -12.5 21 C-12.5 13 -8.5 7 0 7 Z',
      'M-6 6 A6 5.5 0 1 1 6 6 A6 5.5 0 1 1 -6 6 Z',
    ].join(' '),
    halfBodyPath: [
      'M-0.5 32 L6.2 32 L6.2 44 C7 51 15 52.5 23 55 C30 57 32.5 63 33 72',
      'C34.5 83 36 93 37.5 103 C41 113 43 127 44 139 C47.5 145 48 155 44.5 158 C40 157 38.3 148 38.5 140',
      'C35 129 30 117 28.5 105 C27 97 25 89 23.5 82',
      'C23 91 17.5 98 17.5 107 C17.5 119 28 128 29 146 C29.5 164 24 185 20.5 201',
      'C23 215 21.5 233 16 257 C16.5 263 21 267 21 270 C20 273 10.5 273 8.5 271 C7.5 267 9 262 9 257',
      'C6.5 239 5 217 6.8 201 C4 185 2 168 1.8 154 C1.6 152 1 151 -0.5 151 Z',
    ].join(' '),
    navelY: 120,
    sites: {
      neckCm: { x: 0, y: 44, radius: 6.8 },
      chestCm: { x: 0, y: 79, radius: 23.5 },
      armCm: { x: 30.2, y: 89, radius: 5.5 },
      waistCm: { x: 0, y: 106, radius: 18 },
      hipCm: { x: 0, y: 144, radius: 29 },
      thighCm: { x: 15.2, y: 164, radius: 13 },
      calfCm: { x: 13.8, y: 220, radius: 8 },
    },
  },
};
