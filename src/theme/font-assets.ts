import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';

import { SYMBOL_FONT_ASSETS } from './symbol-font';
import { FONTS } from './typography';

export const FONT_ASSETS = {
  ...SYMBOL_FONT_ASSETS,
  [FONTS.regular]: IBMPlexSansArabic_400Regular,
  [FONTS.medium]: IBMPlexSansArabic_500Medium,
  [FONTS.semibold]: IBMPlexSansArabic_600SemiBold,
  [FONTS.naskh]: Amiri_400Regular,
  [FONTS.naskhBold]: Amiri_700Bold,
  [FONTS.serif]: Literata_400Regular,
  [FONTS.serifMedium]: Literata_500Medium,
};
