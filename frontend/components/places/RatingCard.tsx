import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Stars } from './Stars';
import type { VenueDetail } from '../../api/generated';
import { STAR_VALUES } from '../../domain/venues';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { EmptyState } from '../shared/EmptyState';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

export function RatingCard({ venue }: { venue: VenueDetail }): ReactNode {
  const { t } = useTranslation('places');
  const { formatNumber } = useFormatter();

  if (venue.reviewCount === 0) {
    const message = venue.isClosed ? undefined : t('reviews.emptyMessage');
    return (
      <Card isList>
        <EmptyState illustration="star" title={t('reviews.empty')} message={message} />
      </Card>
    );
  }
  return (
    <Card title={t('reviews.title')}>
      <Row gap="lg">
        <Column gap="xs" style={styles.average}>
          <Text variant="display" aria-hidden>
            {formatNumber(venue.ratingAvg, 1)}
          </Text>
          <Stars rating={venue.ratingAvg} size={16} />
          <Text variant="caption" color="secondaryText">
            {t('reviews.count', { count: venue.reviewCount })}
          </Text>
        </Column>
        <Column isFlexible gap="xs">
          {[...STAR_VALUES].reverse().map((stars) => {
            const count = venue.starCounts[stars - 1];
            const label = `${t('reviews.stars', { count: stars })}: ${t('reviews.count', { count })}`;
            return (
              <Row key={stars} accessible aria-label={label} gap="sm">
                <Text variant="label" style={styles.digits}>
                  {stars}
                </Text>
                <Column isFlexible>
                  <ProgressBar progress={count / venue.reviewCount} color="low" />
                </Column>
                <Text
                  variant="caption"
                  color="secondaryText"
                  align="right"
                  style={[styles.digits, styles.count]}
                >
                  {formatNumber(count)}
                </Text>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  count: { minWidth: 22 },
});
