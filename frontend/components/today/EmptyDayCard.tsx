import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { illustrations } from '../../constants/illustrations';
import { createThemedStyles } from '../../context/ThemeContext';
import type { CalendarDate } from '../../domain/dates';
import { getMealForHour } from '../../domain/logDays';
import { useCurrentHour, useToday } from '../../hooks/shared/useClock';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Smaller than EmptyState, so that the meals below it stay in view. */
export function EmptyDayCard({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const hour = useCurrentHour();
  const meal = date === today ? getMealForHour(hour) : 'breakfast';
  return (
    <Card style={styles.card}>
      <Row gap="page">
        <Image source={illustrations.greenSalad} alt="" style={styles.image} />
        <Column isFlexible gap="xs">
          <Text variant="strong">{t('empty.title')}</Text>
          <Button
            isCompact
            icon="add"
            label={t('empty.action')}
            onPress={() => navigation.navigate('AddFood', { date, meal })}
            style={styles.action}
          />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.softTint },
  image: { width: 72, height: 72 },
  action: { alignSelf: 'flex-start' },
}));
