import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LogEntryRead, TargetsRead } from '../../api/generated';
import { shadows } from '../../constants/theme';
import { getNutrient, MACRO_CODES, sumAmounts } from '../../domain/nutrients';
import { getTargetMinimum } from '../../domain/targets';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar, ProgressRing } from '../ui/Progress';
import { Text } from '../ui/Text';

type Props = { entries: LogEntryRead[]; targets: TargetsRead };

export function SummaryCard({ entries, targets }: Props): ReactNode {
  const { t } = useTranslation('today');
  const { formatNumber, getName } = useFormatter();
  const totals = sumAmounts(entries.map((entry) => entry.nutrients));
  const eatenKcal = Math.round(totals.kcal ?? 0);
  const remainingKcal = targets.kcal - eatenKcal;

  return (
    <Card style={styles.card}>
      <Row gap="page">
        <ProgressRing progress={eatenKcal / targets.kcal} size={122} thickness={12}>
          <Text variant="title">{formatNumber(Math.abs(remainingKcal))}</Text>
          <Text variant="caption" color="secondaryText">
            {remainingKcal < 0 ? t('kcalOver') : t('kcalLeft')}
          </Text>
        </ProgressRing>
        <Column isFlexible gap="gap">
          {MACRO_CODES.map((code) => (
            <Column key={code} gap="xs">
              <Row justify="space-between">
                <Text variant="label">{getName(getNutrient(code))}</Text>
                <Text variant="caption" color="secondaryText">
                  <Text variant="label">{formatNumber(totals[code] ?? 0, 0)}</Text>
                  {` / ${formatNumber(getTargetMinimum(targets, code), 0)} g`}
                </Text>
              </Row>
              <ProgressBar progress={(totals[code] ?? 0) / getTargetMinimum(targets, code)} color={code} />
            </Column>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.floating },
});
