const INK = '#1A1A2E';
const GOLD = '#FFD700';
const WHITE = '#FFFFFF';

export const lightPalette = {
  background: '#FFFDF7',
  gradientTop: '#FFF176',
  gradientMiddle: '#FFF9C4',
  surface: WHITE,
  surfaceSubtle: '#F4F2EA',
  /** A surface that lies on `surfaceSubtle`, such as the selected segment. */
  surfaceRaised: WHITE,
  border: '#ECE9DE',
  /** The outline of a labelled button or chip, and the fill of a disabled button. */
  borderMedium: '#E4E0D2',
  /** Outlines that identify a control; at least 3:1 against `surface`. */
  borderStrong: '#8F8D99',
  text: INK,
  textSecondary: '#5F5F70',
  /** The fill of the primary button and of a selected tab. */
  primary: INK,
  onPrimary: WHITE,
  iconOnPrimary: GOLD,
  accent: GOLD,
  onAccent: INK,
  highlight: '#FFEE8C',
  /** The dark call-out card and the toast. */
  inverseSurface: INK,
  onInverse: WHITE,
  onInverseSecondary: '#C9C9D6',
  success: '#17754A',
  successTint: '#E1F4E9',
  warning: '#7F5200',
  warningTint: '#FFF0C2',
  error: '#B9322A',
  errorTint: '#FDE7E4',
  info: '#2452C0',
  infoTint: '#E6EDFD',
  violet: '#6B3FB8',
  violetTint: '#F0E7FB',
  orange: '#9C4708',
  orangeTint: '#FFE8D4',
  teal: '#0E6B75',
  tealTint: '#DDF3F5',
  backdrop: INK,
  shadow: 'rgba(26, 26, 46, 0.06)',
  shadowStrong: 'rgba(26, 26, 46, 0.16)',
  /** Controls and marks drawn over a page image, which is light in both themes. */
  imageOverlay: 'rgba(26, 26, 46, 0.78)',
  onImageOverlay: WHITE,
  imageHighlight: 'rgba(255, 215, 0, 0.35)',
  imageOutline: INK,
  /** Behind a stored sketch, which is black on white. */
  paper: WHITE,
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  background: '#121217',
  gradientTop: '#121217',
  gradientMiddle: '#121217',
  surface: '#1E1E26',
  surfaceSubtle: '#292933',
  surfaceRaised: '#41414F',
  border: '#2E2E38',
  borderMedium: '#3C3C49',
  borderStrong: '#74747F',
  text: '#F5F4EF',
  textSecondary: '#A9A9B6',
  primary: GOLD,
  onPrimary: INK,
  iconOnPrimary: INK,
  highlight: '#5A4B00',
  inverseSurface: '#33333F',
  success: '#6FD6A0',
  successTint: '#14321F',
  warning: '#FFD772',
  warningTint: '#3B2F08',
  error: '#FF9B92',
  errorTint: '#40191A',
  info: '#9DB9FF',
  infoTint: '#18264A',
  violet: '#CDB2FF',
  violetTint: '#2F2150',
  orange: '#FFB680',
  orangeTint: '#42250E',
  teal: '#7AD8E2',
  tealTint: '#0F3338',
  backdrop: '#000000',
  shadow: 'rgba(0, 0, 0, 0.2)',
  shadowStrong: 'rgba(0, 0, 0, 0.45)',
};

export type Tone =
  'neutral' | 'highlight' | 'success' | 'warning' | 'error' | 'info' | 'violet' | 'orange' | 'teal';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceSubtle' },
  highlight: { foreground: 'text', background: 'highlight' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  info: { foreground: 'info', background: 'infoTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
  orange: { foreground: 'orange', background: 'orangeTint' },
  teal: { foreground: 'teal', background: 'tealTint' },
};

/** Colours of drawn book covers, the same in both themes. */
export const coverColors = {
  backgrounds: ['#1F6F5C', '#7A2E3A', '#2B4A8B', '#8A4B1F', '#56408A', '#1F5F73', '#4E5D23'],
  spine: 'rgba(0, 0, 0, 0.2)',
  title: WHITE,
};

/** Colours of the logo, the same in both themes. */
export const logoColors = { tile: INK, outline: '#3C3C55', page: WHITE, mark: GOLD };
