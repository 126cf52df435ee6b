export const lightColors = {
  background: '#F5F5F4',
  surface: '#FFFFFF',
  surfaceVariant: '#ECECEA',
  outline: '#E0E0DD',
  text: '#15171B',
  textSecondary: '#5E636C',
  accent: '#F26B1D',
  onAccent: '#15171B',
  accentText: '#B8460A',
  success: '#17793F',
  successContainer: '#DFF3E6',
  warning: '#8A5A00',
  warningContainer: '#FCF0D2',
  error: '#C4262E',
  errorContainer: '#FBE3E4',
  bestLap: '#7A35C9',
  bestLapContainer: '#F0E6FC',
  gaugeBaseline: '#A9AEB7',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#0E0F12',
  surface: '#1A1C21',
  surfaceVariant: '#262930',
  outline: '#30343C',
  text: '#F4F4F2',
  textSecondary: '#A0A6B0',
  accent: '#F26B1D',
  onAccent: '#15171B',
  accentText: '#FF8A47',
  success: '#55D187',
  successContainer: '#14301F',
  warning: '#F2C14E',
  warningContainer: '#352A0E',
  error: '#FF7A7F',
  errorContainer: '#3A1719',
  bestLap: '#C49BFF',
  bestLapContainer: '#2A1C40',
  gaugeBaseline: '#5A606B',
}

export const HERO_GRADIENT = { center: '#3A3F49', edge: '#14161A' }

export const TONES = {
  neutral: { content: 'text', container: 'surfaceVariant' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  bestLap: { content: 'bestLap', container: 'bestLapContainer' },
} satisfies Record<string, { content: ColorName; container: ColorName }>

export type Tone = keyof typeof TONES

export const getDeltaColor = (delta: number): ColorName => (delta < 0 ? 'error' : 'success')

export const PAINT_COLORS = {
  white: '#F0F0EE',
  silver: '#9AA0AA',
  black: '#24272E',
  red: '#C4262E',
  blue: '#2F6FD0',
  green: '#1F6B4A',
  yellow: '#E8B820',
}
