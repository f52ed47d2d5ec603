import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NutrientRow } from './NutrientRow';
import { spacing } from '../../constants/theme';
import type { CalendarDate } from '../../domain/dates';
import { calculateIndicator, type ReportDay } from '../../domain/indicators';
import { useB12Week } from '../../hooks/report/useB12Week';
import { B12WeekNotice } from '../shared/B12WeekNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

type Props = { date: CalendarDate; days: ReportDay[]; onSelect: (code: 'b12') => void };

export function B12ReportCard({ date, days, onSelect }: Props): ReactNode {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const week = useB12Week(date);
  return (
    <Card isList style={styles.card}>
      <NutrientRow indicator={calculateIndicator(days, 'b12')} onPress={() => onSelect('b12')} />
      {week && <B12WeekNotice week={week} />}
      <Button
        isCompact
        variant="plain"
        label={t('openB12Week')}
        onPress={() => navigation.navigate('B12', { date })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
});
