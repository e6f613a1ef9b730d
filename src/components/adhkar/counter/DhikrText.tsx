import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Dhikr } from '@/content/adhkar';
import { useSettingsStore } from '@/stores/settings-store';
import { SPACING } from '@/theme';

/** Multiples of the font size. Amiri draws Quranic pause marks far above the vowel marks and the line box. */
const PLAIN_SPACING = { lineHeight: 2.1, paddingTop: 0.3 };
const PAUSE_MARK_SPACING = { lineHeight: 2.5, paddingTop: 0.6 };
const PAUSE_MARK_PATTERN = /[\u06d6-\u06db]/;
/** Keeps the longest word on one line at the largest text size on a 320 pt screen. */
const MAX_ARABIC_FONT_SCALE = 1.3;

/** Puts a no-break space before each end-of-verse mark (U+06DD), so that no line begins with one. */
function attachVerseMarks(text: string): string {
  return text.replaceAll(' \u06dd', '\u00a0\u06dd');
}

export function DhikrText({ dhikr }: { dhikr: Dhikr }): ReactNode {
  const fontSize = useSettingsStore((settings) => settings.dhikrTextSize);
  const hasTranslation = useSettingsStore((settings) => settings.language === 'en');
  const spacing = PAUSE_MARK_PATTERN.test(dhikr.arabic) ? PAUSE_MARK_SPACING : PLAIN_SPACING;
  return (
    <View style={styles.container}>
      <Text
        variant="scripture"
        direction="rtl"
        align="center"
        accessibilityLanguage="ar"
        maxFontSizeMultiplier={MAX_ARABIC_FONT_SCALE}
        style={[
          styles.arabic,
          { fontSize, lineHeight: fontSize * spacing.lineHeight, paddingTop: fontSize * spacing.paddingTop },
        ]}
      >
        {attachVerseMarks(dhikr.arabic)}
      </Text>
      {hasTranslation && (
        <Text variant="reading" color="textSecondary" align="center">
          {dhikr.english}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingBottom: SPACING.xl },
  arabic: { padding: SPACING.sm },
});
