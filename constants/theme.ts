import type { TextStyle } from 'react-native';

export const colors = {
  ground: '#111020',
  wash: '#4A1F76',
  washEnd: '#181229',
  bar: '#1A182B',
  card: '#252238',
  well: '#302C44',
  track: '#453F60',
  figure: '#54497F',
  border: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(8, 7, 18, 0.78)',
  transparent: 'transparent',

  accent: '#A56CFF',
  accentLight: '#C9A8FF',
  accentDeep: '#6D3DE6',
  accentSoft: 'rgba(165, 108, 255, 0.2)',
  accentPill: 'rgba(165, 108, 255, 0.34)',

  text: '#FFFFFF',
  textSoft: '#CFCBDF',
  textFaint: '#ABA7BE',

  good: '#5CD67A',
  caution: '#F2B437',
  danger: '#FF7D7D',
  dangerLight: '#FF9E9E',
  info: '#86B7FF',
  teal: '#55D6CF',

  protein: '#FF5A5F',
  proteinLight: '#FF9598',
  carbs: '#3D8BFF',
  carbsLight: '#86B7FF',
  fat: '#F5B323',
  sugar: '#F58BD0',
} as const;

export type ColorName = keyof typeof colors;

/** Each foreground has a contrast of at least 4.5:1 on its background over a card. */
export const tones = {
  neutral: { foreground: colors.textSoft, background: 'rgba(255, 255, 255, 0.06)' },
  accent: { foreground: colors.accentLight, background: colors.accentSoft },
  info: { foreground: colors.info, background: 'rgba(61, 139, 255, 0.16)' },
  teal: { foreground: colors.teal, background: 'rgba(85, 214, 207, 0.14)' },
  good: { foreground: colors.good, background: 'rgba(92, 214, 122, 0.14)' },
  caution: { foreground: colors.caution, background: 'rgba(242, 180, 55, 0.14)' },
  danger: { foreground: colors.dangerLight, background: 'rgba(255, 125, 125, 0.14)' },
} as const;

export type Tone = keyof typeof tones;

/** For bars and dots only. Most are under 4.5:1 as small text. */
export const nutrientColors = {
  kcal: colors.accent,
  protein: colors.protein,
  carbs: colors.carbs,
  fat: colors.fat,
  fibre: colors.good,
  sugar: colors.sugar,
} as const;

export const gradients = {
  wash: [colors.wash, colors.washEnd, colors.ground],
  action: ['#A56CFF', '#C29BFF'],
} as const;

export const space = { hair: 2, xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 40 };

export const radii = { sm: 14, md: 20, lg: 24, xl: 28, pill: 999 };

export const sizes = {
  border: 1,
  focusBorder: 2,
  dot: 8,
  bar: 6,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  touchTarget: 44,
  field: 52,
  mainAction: 56,
  row: 64,
  resultCard: 96,
  tallResultCard: 112,
  hubCard: 100,
  chartHeight: 176,
  washHeight: 440,
  minScreenWidth: 320,
  compactScreenWidth: 360,
  dialogMaxWidth: 420,
  contentMaxWidth: 480,
};

export const opacities = { pressed: 0.7, secondary: 0.6, disabled: 0.4 };

/** Caps system text scaling where content is pinned and cannot scroll. */
export const PINNED_MAX_FONT_SCALE = 1.2;

export const fonts = {
  regular: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const textStyles = {
  hero: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  input: { fontFamily: fonts.regular, fontSize: 17, letterSpacing: 0 },
  multilineInput: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  unit: { fontFamily: fonts.regular, fontSize: 13, letterSpacing: 0 },
  microBold: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
