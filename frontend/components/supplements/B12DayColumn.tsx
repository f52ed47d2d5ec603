import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { B12Day } from '../../domain/b12Week';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const COLUMN_HEIGHT = 84;

type Props = { day: B12Day };

/** Fills up to the day's minimum, with food below and supplements above. */
export function B12DayColumn({ day }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatDate, formatNumber, formatNutrient } = useFormatter();
  const styles = useStyles();
  const heightPerUg = COLUMN_HEIGHT / Math.max(day.totalUg, day.minimumUg);
  const label = t(day.isMet ? 'b12.metDayLabel' : 'b12.missedDayLabel', {
    date: formatDate(day.date, 'long'),
    food: formatNutrient('b12', day.foodUg),
    supplement: formatNutrient('b12', day.supplementUg),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <Text variant="small" color="secondaryText" numberOfLines={1}>
        {formatNumber(day.totalUg)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.supplement, { height: day.supplementUg * heightPerUg }]} />
        <View style={[styles.food, { height: day.foodUg * heightPerUg }]} />
      </View>
      <Text variant="small">{formatDate(day.date, 'weekdayShort')}</Text>
      <Icon
        name={day.isMet ? 'checkmark-circle' : 'ellipse-outline'}
        color={day.isMet ? 'link' : 'neutral'}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    width: 28,
    height: COLUMN_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.track,
  },
  supplement: { backgroundColor: colors.b12 },
  food: { backgroundColor: colors.accent },
}));
