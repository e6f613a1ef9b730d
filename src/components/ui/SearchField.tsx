import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      // The placeholder cannot wrap.
      maxFontSizeMultiplier={1.7}
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
