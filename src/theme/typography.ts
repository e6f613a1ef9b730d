/** One family per weight: Android does not select a bundled font by `fontWeight`. */
export const FONTS = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  naskh: 'Amiri_400Regular',
  naskhBold: 'Amiri_700Bold',
  serif: 'Literata_400Regular',
  serifMedium: 'Literata_500Medium',
} as const;

type TypeStyle = { fontFamily: string; fontSize: number; lineHeight: number };

function createTypeStyle(fontFamily: string, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily, fontSize, lineHeight };
}

const LATIN_TYPE_STYLES = {
  /** A screen's title. */
  title: createTypeStyle(FONTS.serifMedium, 30, 46),
  /** The title of a hero card, a sheet or an empty state. */
  heading: createTypeStyle(FONTS.serifMedium, 22, 34),
  /** A translation or the user's own writing. */
  reading: createTypeStyle(FONTS.serif, 18, 29),
  /** Quoted Arabic source text, in either interface language. */
  scripture: createTypeStyle(FONTS.naskh, 21, 44),
  display: createTypeStyle(FONTS.regular, 52, 68),
  figure: createTypeStyle(FONTS.semibold, 22, 34),
  bodyStrong: createTypeStyle(FONTS.semibold, 17, 26),
  bodyMedium: createTypeStyle(FONTS.medium, 16, 25),
  body: createTypeStyle(FONTS.regular, 16, 25),
  label: createTypeStyle(FONTS.semibold, 14, 22),
  secondary: createTypeStyle(FONTS.regular, 14, 22),
  caption: createTypeStyle(FONTS.regular, 12, 18),
  captionStrong: createTypeStyle(FONTS.semibold, 12, 18),
};

export type TextVariant = keyof typeof LATIN_TYPE_STYLES;

export const TYPE_STYLES: Record<'ltr' | 'rtl', Record<TextVariant, TypeStyle>> = {
  ltr: LATIN_TYPE_STYLES,
  rtl: {
    ...LATIN_TYPE_STYLES,
    title: createTypeStyle(FONTS.naskhBold, 32, 56),
    heading: createTypeStyle(FONTS.naskhBold, 26, 46),
    reading: createTypeStyle(FONTS.naskh, 22, 40),
  },
};
