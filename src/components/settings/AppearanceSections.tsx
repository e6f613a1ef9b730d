import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, SegmentedControl } from '@/components/ui';
import { DIGIT_SYSTEMS, THEME_PREFERENCES } from '@/lib/settings';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { LanguageControl } from './LanguageControl';

export function AppearanceSections(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <>
      <Section title={t('settings.language')}>
        <LanguageControl onChange={(language) => updateSettings({ language })} />
      </Section>
      {settings.language === 'ar' && (
        <Section title={t('settings.digits')}>
          <SegmentedControl
            label={t('settings.digits')}
            options={DIGIT_SYSTEMS.map((value) => ({ value, label: t(`settings.digitSystems.${value}`) }))}
            value={settings.digits}
            onChange={(digits) => updateSettings({ digits })}
          />
        </Section>
      )}
      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Section>
    </>
  );
}
