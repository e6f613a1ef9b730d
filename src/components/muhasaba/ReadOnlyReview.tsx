import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, Notice, Screen, Section, Tag, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { REFLECTION_NAMES, type Reflections } from '@/lib/muhasaba';
import { getDateParts, type LocalDate } from '@/lib/time';
import { SPACING } from '@/theme';

import { UserText } from './UserText';
import { WeekHeading } from './WeekHeading';
import { WeekTotals } from './WeekTotals';

function ReflectionList({ title, reflections }: { title: string; reflections: Reflections }): ReactNode {
  const { t } = useTranslation();
  const answeredNames = REFLECTION_NAMES.filter((name) => reflections[name].trim() !== '');
  if (answeredNames.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {answeredNames.map((name) => (
          <View key={name} style={styles.reflection}>
            <Text variant="label" color="textSecondary">
              {t(`muhasaba.review.questions.${name}`)}
            </Text>
            <UserText text={reflections[name]} />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

type ReadOnlyReviewProps = { weekStart: LocalDate; review?: Reflections; draft?: Reflections };

/** A review whose editing period has ended. A draft that was never saved stays readable. */
export function ReadOnlyReview({ weekStart, review, draft }: ReadOnlyReviewProps): ReactNode {
  const { t, formatNumber } = useFormatter();
  return (
    <Screen
      title={t('muhasaba.review.title')}
      action={<Tag label={formatNumber(getDateParts(weekStart).year)} />}
    >
      <WeekHeading weekStart={weekStart} caption={t('muhasaba.review.readOnly')} />
      <WeekTotals weekStart={weekStart} />
      {review && <ReflectionList title={t('muhasaba.review.reflections')} reflections={review} />}
      {draft && <ReflectionList title={t('muhasaba.review.states.draft')} reflections={draft} />}
      {!review && !draft && <Notice tone="neutral" message={t('muhasaba.review.notWritten')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ reflection: { gap: SPACING.xs, padding: SPACING.lg } });
