/** A tape measure that uncoils into a spoon. Shared by the in-app mark and the icon script. */
export const BRAND_MARK = {
  viewBox: '0 0 100 100',
  transform: 'translate(50 50) scale(0.92) rotate(-32) translate(-53.5 -58)',
  tapeWidth: 9,
  tapePath: 'M70 50 H22 A17 17 0 0 0 22 84 A11 11 0 0 0 22 62 A5 5 0 0 0 22 72',
  bowlPath:
    'M62 45.5 C72 45.5 73 35.5 87 35.5 C98 35.5 106 42.5 106 50 C106 57.5 98 64.5 87 64.5 ' +
    'C73 64.5 72 54.5 62 54.5 Z',
  detailWidth: 1.7,
  detailPath:
    'M23 45 v5.5 M29 45 v3.5 M35 45 v3.5 M41 45 v5.5 M47 45 v3.5 M53 45 v3.5 M59 45 v5.5 ' +
    'M87 41 C93 41 98 44 100 48',
} as const;
