import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListGroup, ListRow, Screen, Section, Text } from '@/components/ui';
import { isolateDirection } from '@/i18n/bidi';

const NAME_HADITH_NUMBER = 1987;
const STATEMENT_NAMES = ['privacy', 'account', 'content', 'times'] as const;
const CREDITS = [
  { name: 'quran', source: 'quran-json, CC BY-SA 4.0\nTanzil Project (tanzil.net), CC BY 3.0' },
  { name: 'pages', source: 'King Fahd Glorious Quran Printing Complex' },
  { name: 'cities', source: 'GeoNames (geonames.org), CC BY 4.0' },
  { name: 'times', source: 'Adhan by Batoul Apps, MIT' },
  { name: 'fonts', source: 'Amiri, IBM Plex Sans Arabic, Literata\nSIL Open Font License 1.1' },
  { name: 'icons', source: 'Material Symbols, Apache 2.0' },
] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <EmptyState
        icon="drop"
        tone="brand"
        title={t('common.appName')}
        message={t('about.name', { hadithNumber: NAME_HADITH_NUMBER })}
      />
      {STATEMENT_NAMES.map((name) => (
        <Section key={name} title={t(`about.${name}.title`)}>
          <Card>
            <Text>{t(`about.${name}.body`)}</Text>
          </Card>
        </Section>
      ))}
      <Section
        title={t('about.credits.title')}
        footer={t('about.version', { version: Constants.expoConfig?.version })}
      >
        <ListGroup>
          {CREDITS.map(({ name, source }) => (
            <ListRow
              key={name}
              title={t(`about.credits.${name}`)}
              subtitle={source.split('\n').map(isolateDirection).join('\n')}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
