import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroup, ListRow, Section } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { isolateDirection } from '@/i18n/bidi';
import { listSuggestedCities, searchCities, type City } from '@/lib/cities';
import { getServices } from '@/services';

/** About one screen of rows. A longer query narrows the results faster than scrolling would. */
const MAX_RESULT_COUNT = 12;

type CityResultsProps = { query: string; onSelect: (city: City) => void };

export function CityResults({ query, onSelect }: CityResultsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const hasQuery = query.trim() !== '';
  const cities = hasQuery
    ? searchCities(query, MAX_RESULT_COUNT)
    : listSuggestedCities(getServices().system.getTimeZone());

  function formatArea({ country, region }: City): string | undefined {
    if (!country || !region) return country?.[language];
    return t('common.joined', { first: country[language], second: isolateDirection(region) });
  }

  if (cities.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('location.noResultsTitle')}
        message={t('location.noResultsMessage')}
      />
    );
  }
  return (
    <Section title={hasQuery ? undefined : t('location.suggestions')}>
      <ListGroup>
        {cities.map((city, index) => (
          // Keyed by index so that a keystroke updates the rows instead of remounting them.
          <ListRow
            key={index}
            title={city.name[language]}
            subtitle={formatArea(city)}
            hasChevron={false}
            onPress={() => onSelect(city)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
