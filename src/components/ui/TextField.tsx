import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type HostInstance } from 'react-native';

import { createStyles, FONTS, RADIUS, SPACING, useTheme, type Direction } from '@/theme';

import { useScrollToField } from './FormScrollView';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'style' | 'maxLength'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a character count. Longer text is kept, not cut, so that validation can report it. */
  lengthLimit?: number;
  /** `ltr` for e-mail addresses, usernames and codes. */
  direction?: Direction;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  lengthLimit,
  direction,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<HostInstance>(null);
  const scrollToField = useScrollToField(fieldRef, isFocused);
  useAnnouncement(error);
  // Counts code points, as the schemas' length limits do. `String.length` counts an emoji twice.
  const characterCount = [...(inputProps.value ?? '')].length;
  const message = error ?? hint;
  // Unlike Text, TextInput resolves `textAlign` physically.
  const inputStyle = {
    textAlign: theme.direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction ?? theme.direction,
  } as const;

  return (
    <View ref={fieldRef} onLayout={scrollToField} style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.textSecondary}
          selectionColor={theme.colors.currentGraphic}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {(message !== undefined || lengthLimit !== undefined) && (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            variant="secondary"
            color={error ? 'negative' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </Text>
          {lengthLimit !== undefined && (
            <Text variant="caption" color={characterCount > lengthLimit ? 'negative' : 'textSecondary'}>
              {t('common.countOfTotal', { value: characterCount, total: lengthLimit })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.negative, boxShadow: `0 0 0 1px ${colors.negative}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Longer text scrolls inside the input, so that the whole field fits above a small phone's keyboard.
  multiline: { minHeight: 112, maxHeight: 180, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  // An icon button has its own padding.
  trailing: { marginEnd: -SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  message: { flex: 1 },
}));
