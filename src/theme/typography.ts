import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';

export const fontAssets = {
  IBMPlexMono_400Regular,
  IBMPlexMono_500Medium,
  Newsreader_400Regular,
  Newsreader_500Medium,
};

export const fontFamilies = {
  serif: 'Newsreader_400Regular',
  serifMedium: 'Newsreader_500Medium',
  mono: 'IBMPlexMono_400Regular',
  monoMedium: 'IBMPlexMono_500Medium',
} satisfies Record<string, keyof typeof fontAssets>;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  /** The system font is used when this is absent. */
  fontFamily?: string;
  fontWeight?: 500 | 600;
  /** Upper bound for the system's font scale. Display sizes are already large. */
  maxFontScale?: number;
}

const { serif, serifMedium, mono, monoMedium } = fontFamilies;

const baseTypography = {
  display: { fontFamily: serifMedium, fontSize: 30, lineHeight: 38, maxFontScale: 1.4 },
  statement: { fontFamily: serif, fontSize: 27, lineHeight: 35, maxFontScale: 1.5 },
  title: { fontFamily: serifMedium, fontSize: 24, lineHeight: 31, maxFontScale: 1.5 },
  body: { fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: 500 },
  secondary: { fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: 500 },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 13, lineHeight: 18 },
  numberHero: { fontFamily: monoMedium, fontSize: 44, lineHeight: 52, maxFontScale: 1.2 },
  numberLarge: { fontFamily: monoMedium, fontSize: 27, lineHeight: 34, maxFontScale: 1.4 },
  number: { fontFamily: monoMedium, fontSize: 17, lineHeight: 23 },
  numberSmall: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof baseTypography;
export type Typography = Record<TextVariant, TextStyle>;

/** Newsreader has no Chinese glyphs, so titles use the system font when `language` is `zh`. */
export function createTypography(language: string): Typography {
  if (language !== 'zh') return baseTypography;
  const { display, statement, title } = baseTypography;
  return {
    ...baseTypography,
    display: { ...display, fontFamily: undefined, fontSize: 27, fontWeight: 600 },
    statement: { ...statement, fontFamily: undefined, fontSize: 23 },
    title: { ...title, fontFamily: undefined, fontSize: 21, fontWeight: 600 },
  };
}
