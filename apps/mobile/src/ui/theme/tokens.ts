const LIGHT_COLORS = {
  primary: '#1C36B5',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8EBFB',
  onPrimaryContainer: '#16298F',
  header: '#1C36B5',
  headerStripe: '#2C47C4',
  headerVariant: '#4058CC',
  onHeader: '#FFFFFF',
  onHeaderVariant: '#CFD7FF',
  background: '#F5F4F0',
  surface: '#FFFFFF',
  surfaceVariant: '#EFEEE9',
  onSurface: '#14161F',
  onSurfaceVariant: '#555966',
  outline: '#8A8C94',
  outlineVariant: '#E2E0DA',
  success: '#0A6B41',
  onSuccess: '#FFFFFF',
  successContainer: '#E0F3E7',
  warning: '#834900',
  warningContainer: '#FDEFCF',
  error: '#B5211A',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E6',
  chartSecondary: '#7A8EEC',
  scrim: '#0B0D14A3',
  inverseSurface: '#14161F',
  onInverseSurface: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  primary: '#A3B4FF',
  onPrimary: '#0B1550',
  primaryContainer: '#232C5C',
  onPrimaryContainer: '#D9DFFF',
  header: '#182052',
  headerStripe: '#212A66',
  headerVariant: '#2F3A7C',
  onHeader: '#FFFFFF',
  onHeaderVariant: '#BAC4F5',
  background: '#0E1015',
  surface: '#191C24',
  surfaceVariant: '#262A35',
  onSurface: '#F2F3F7',
  onSurfaceVariant: '#A9AEBC',
  outline: '#767C8C',
  outlineVariant: '#2E323E',
  success: '#6FD9A3',
  onSuccess: '#191C24',
  successContainer: '#12301F',
  warning: '#F5C164',
  warningContainer: '#38290C',
  error: '#FF9C93',
  onError: '#191C24',
  errorContainer: '#411815',
  chartSecondary: '#5C72DE',
  scrim: '#0B0D14A3',
  inverseSurface: '#F2F3F7',
  onInverseSurface: '#14161F',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

/** Receipts and QR codes are black on white in both schemes. */
export const PRINT_COLORS = { paper: '#FFFFFF', ink: '#000000' };

/** The background and foreground of a badge, banner or icon tile. */
export const TONES = {
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  filled: { background: 'primary', foreground: 'onPrimary' },
} as const;
export type Tone = keyof typeof TONES;

export const PRODUCT_PALETTES = [
  { container: { light: '#FAEFD4', dark: '#332A14' }, fill: '#EDB63F', shade: '#7A4B08' },
  { container: { light: '#FBE7DA', dark: '#38231A' }, fill: '#E9854A', shade: '#853512' },
  { container: { light: '#E4F0DC', dark: '#1C2D1D' }, fill: '#6BAA62', shade: '#245A2B' },
  { container: { light: '#E0EDF8', dark: '#172838' }, fill: '#66A8DE', shade: '#174C7E' },
  { container: { light: '#F9E4E3', dark: '#371E21' }, fill: '#DB625E', shade: '#7E2025' },
  { container: { light: '#DCF0ED', dark: '#132D2C' }, fill: '#4BB2A7', shade: '#0D5651' },
] as const;

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -1.2 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.7 },
  titleLarge: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  bodySmall: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { badge: 6, control: 12, card: 16, sheet: 24, full: 999 };
export const DURATION_MS = { sheetEnter: 240, sheetExit: 180, success: 300 };
export const MIN_TOUCH_SIZE = 48;
/** Forms and sheets do not grow past this width on a tablet. */
export const MAX_CONTENT_WIDTH = 600;
