import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { B12DoseButton } from './B12DoseButton';
import { spacing } from '../../constants/theme';
import { summarizeB12Day } from '../../domain/b12Week';
import type { CalendarDate } from '../../domain/dates';
import { getPeriodRange } from '../../domain/reportPeriods';
import { useB12Week } from '../../hooks/report/useB12Week';
import { useReportDays } from '../../hooks/report/useReportDays';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressRing } from '../ui/Progress';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { date: CalendarDate };

/** Today's B12 gauge. */
export function B12Card({ date }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const day = useReportDays(getPeriodRange('day', date)).data?.[0];
  const week = useB12Week(date);
  if (!day) return null;
  const { totalUg, minimumUg } = summarizeB12Day(day);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('B12', { date })} style={styles.gauge}>
        <Row>
          <ProgressRing progress={totalUg / minimumUg} color="b12" size={46} thickness={5}>
            <Text variant="small" color="b12Text">
              B12
            </Text>
          </ProgressRing>
          <Column isFlexible>
            <Text variant="strong">
              {t('b12.gauge', { amount: formatNumber(totalUg), minimum: formatNumber(minimumUg) })}
            </Text>
            {week && (
              <Text variant="caption" color="secondaryText">
                {week.status === 'coveredBySupplement'
                  ? t('b12.weekStatuses.coveredBySupplement')
                  : t('b12.metDays', { metDayCount: week.metDayCount })}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      <B12DoseButton date={date} isSetupOffered={week?.status === 'insufficient'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.gap },
  gauge: { flex: 1 },
});
