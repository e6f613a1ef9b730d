import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import type { Language } from '@/lib/settings';
import { useSettingsStore } from '@/stores/settings-store';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageControl({ onChange }: { onChange: (language: Language) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useSettingsStore((settings) => settings.language);
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={onChange}
    />
  );
}
