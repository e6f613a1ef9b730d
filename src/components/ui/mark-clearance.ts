import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const VOWEL_MARK = /[\u064b-\u065f\u0670]/;
const PAUSE_MARK = /[\u06d6-\u06dc]/;
/** How far the marks of the bundled fonts can extend beyond a line box, in em. */
const VOWEL_MARK_OVERHANG = 0.3;
const PAUSE_MARK_OVERHANG = 0.6;

/**
 * iOS and Android clip glyphs to a text's frame, which cuts off Arabic marks on the first and last lines.
 * Returns padding for the marks in `text` and margins that cancel it, so that the layout does not change.
 * The font size, vertical margins and vertical padding in `style` must be numbers.
 */
export function getMarkClearance(text: string, style: StyleProp<TextStyle>): TextStyle | undefined {
  if (!VOWEL_MARK.test(text)) return undefined;
  const flatStyle = StyleSheet.flatten(style) ?? {};
  const fontSize = Number(flatStyle.fontSize);
  const { padding = 0, margin = 0 } = flatStyle;
  const { paddingVertical = padding, marginVertical = margin } = flatStyle;
  const top = Math.ceil(fontSize * (PAUSE_MARK.test(text) ? PAUSE_MARK_OVERHANG : VOWEL_MARK_OVERHANG));
  const bottom = Math.ceil(fontSize * VOWEL_MARK_OVERHANG);
  return {
    paddingTop: Number(flatStyle.paddingTop ?? paddingVertical) + top,
    marginTop: Number(flatStyle.marginTop ?? marginVertical) - top,
    paddingBottom: Number(flatStyle.paddingBottom ?? paddingVertical) + bottom,
    marginBottom: Number(flatStyle.marginBottom ?? marginVertical) - bottom,
  };
}
