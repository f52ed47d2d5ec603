import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STAR_VALUES } from '../../domain/venues';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { playSelectionHaptic } from '../../services/feedback';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

function getStarIcon(starValue: number, rating: number): IconName {
  if (rating >= starValue - 0.25) return 'star';
  return rating >= starValue - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation('places');
  const { formatNumber } = useFormatter();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('reviews.rating', { rating: formatNumber(rating, 1) })}
      style={styles.stars}
    >
      {STAR_VALUES.map((value) => (
        <Icon key={value} name={getStarIcon(value, rating)} size={size} color="low" />
      ))}
    </Row>
  );
}

export function StarInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const { t } = useTranslation('places');
  return (
    <Row role="radiogroup" aria-label={t('reviews.yourRating')} gap="sm">
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={t('reviews.stars', { count: stars })}
          aria-checked={stars === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(stars);
          }}
        >
          <Icon name={getStarIcon(stars, value)} size={42} color={stars <= value ? 'low' : 'neutral'} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 1 },
});
