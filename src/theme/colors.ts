export const lightColors = {
  background: '#F3EDE3',
  surface: '#FFFBF4',
  surfaceMuted: '#E9E0D2',
  text: '#261C14',
  textSecondary: '#665849',
  primary: '#7C4A12',
  onPrimary: '#FFFBF4',
  temperature: '#A8431C',
  humidity: '#1C6577',
  success: '#2F6B3C',
  danger: '#AE2A22',
  cigar: '#84501A',
  wine: '#8E2845',
  watch: '#3B5878',
  tea: '#49682A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#17120E',
  surface: '#251D17',
  surfaceMuted: '#342A21',
  text: '#F6EEE2',
  textSecondary: '#B9AA98',
  primary: '#E2B16A',
  onPrimary: '#241708',
  temperature: '#F29B72',
  humidity: '#79C6D6',
  success: '#8FCB96',
  danger: '#F5A39A',
  cigar: '#DFA765',
  wine: '#EC9AB0',
  watch: '#9FBCDD',
  tea: '#AECB84',
};

/** The level badge has the same colors in both color schemes. */
export const badgeColors = { gradient: ['#EDCF97', '#C98F3E'], text: '#241708' } as const;

export const BACKDROP_COLOR = '#0C080599';

/** Returns a translucent version of a `#RRGGBB` color, for use as a background. */
export function getTintColor(color: string): string {
  return `${color}24`;
}

/** Returns a half-transparent version of a `#RRGGBB` color, for the track under a switch's thumb. */
export function getTrackColor(color: string): string {
  return `${color}80`;
}
