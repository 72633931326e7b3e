const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEAE1',
  border: '#E6E2D8',
  controlBorder: '#818D88',
  text: '#13211D',
  textMuted: '#56645F',
  primary: '#0C5446',
  onPrimary: '#FFFFFF',
  primarySubtle: '#E0F0EA',
  primarySoft: '#B9DDD0',
  accent: '#F4BE4F',
  onAccent: '#2B1D00',
  /** Text colour of dividends. The accent has too little contrast on light surfaces. */
  earnings: '#0B6B44',
  success: '#0B6B44',
  successSubtle: '#DFF3E8',
  warning: '#7A4E00',
  warningSubtle: '#FDF0D2',
  danger: '#B02A1C',
  dangerSubtle: '#FCE5E1',
  info: '#1F4FA3',
  infoSubtle: '#E3ECFB',
  progress: '#15806A',
  progressPending: '#E5A019',
  ticket: '#215E50',
  live: '#C93426',
  white: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#071D19',
  surface: '#0F2E28',
  surfaceMuted: '#1A3D36',
  border: '#1E443C',
  controlBorder: '#5C8479',
  text: '#F4F7F5',
  textMuted: '#A3BDB5',
  primary: '#6FDDB0',
  onPrimary: '#071D19',
  primarySubtle: '#12402F',
  primarySoft: '#2A6A59',
  earnings: '#F4BE4F',
  success: '#6FDDB0',
  successSubtle: '#12402F',
  warning: '#F4BE4F',
  warningSubtle: '#3A3316',
  danger: '#FFA396',
  dangerSubtle: '#4A211C',
  info: '#A6C5FF',
  infoSubtle: '#1A3152',
  progress: '#6FDDB0',
  progressPending: '#F4BE4F',
};

/** The summary card's gradient runs from `surface` to `background`. */
const SUMMARY_COLORS: Colors = {
  ...DARK_COLORS,
  surface: '#0D5B4B',
  background: '#083A31',
  border: '#3A7468',
  text: '#FFFFFF',
  textMuted: '#BFE0D5',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS, summary: SUMMARY_COLORS };
export type Scheme = keyof typeof COLORS_BY_SCHEME;

export const TONE_COLORS = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySubtle' },
  accent: { foreground: 'onAccent', background: 'accent' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONE_COLORS;
