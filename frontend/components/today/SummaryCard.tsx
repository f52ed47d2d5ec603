import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LogEntryRead, TargetsRead } from '../../api/generated';
import { shadows, spacing } from '../../constants/theme';
import type { CalendarDate } from '../../domain/dates';
import { isValueUnknown } from '../../domain/intake';
import { getNutrient, MACRO_CODES, sumAmounts } from '../../domain/nutrients';
import { getTargetMinimum } from '../../domain/targets';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Divider, Row } from '../ui/Layout';
import { ProgressBar, ProgressRing } from '../ui/Progress';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type MacroBarProps = {
  code: (typeof MACRO_CODES)[number];
  grams: number;
  targetGrams: number;
  isIncomplete: boolean;
};

function MacroBar({ code, grams, targetGrams, isIncomplete }: MacroBarProps): ReactNode {
  const { formatNumber, getName } = useFormatter();
  return (
    <Column gap="xs">
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="label">{getName(getNutrient(code))}</Text>
        <Text variant="caption" color="secondaryText">
          <Text variant="label">
            {formatNumber(grams, 0)}
            {isIncomplete && '*'}
          </Text>
          {` / ${formatNumber(targetGrams, 0)} g`}
        </Text>
      </Row>
      <ProgressBar progress={grams / targetGrams} color={code} />
    </Column>
  );
}

type Props = { date: CalendarDate; entries: LogEntryRead[]; targets: TargetsRead };

export function SummaryCard({ date, entries, targets }: Props): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const totals = sumAmounts(entries.map((entry) => entry.nutrients));
  const eatenKcal = Math.round(totals.kcal ?? 0);
  const remainingKcal = targets.kcal - eatenKcal;
  const incompleteCodes = MACRO_CODES.filter((code) => entries.some((entry) => isValueUnknown(entry, code)));

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('NutrientReport', { date })} style={styles.content}>
        <Row style={styles.figures}>
          <ProgressRing progress={eatenKcal / targets.kcal} size={122} thickness={12}>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(Math.abs(remainingKcal))}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
              {remainingKcal < 0 ? t('kcalOver') : t('kcalLeft')}
            </Text>
          </ProgressRing>
          <Column isFlexible gap="gap">
            {MACRO_CODES.map((code) => (
              <MacroBar
                key={code}
                code={code}
                grams={totals[code] ?? 0}
                targetGrams={getTargetMinimum(targets, code)}
                isIncomplete={incompleteCodes.includes(code)}
              />
            ))}
          </Column>
        </Row>
        {incompleteCodes.length > 0 && (
          <Text variant="small" color="secondaryText" align="right">
            {t('incomplete')}
          </Text>
        )}
        <Divider />
        <Row gap="xs">
          <Text variant="caption" color="secondaryText" style={styles.eaten}>
            <Text variant="label">{formatNumber(eatenKcal)}</Text>
            {` ${t('ofKcalEaten', { target: formatNumber(targets.kcal) })}`}
          </Text>
          <Text variant="label" color="link">
            {t('allNutrients')}
          </Text>
          <Icon name="chevron-forward" size={15} color="link" />
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, boxShadow: shadows.floating },
  content: { gap: spacing.gap, padding: spacing.page, paddingBottom: spacing.gap + 2 },
  figures: { gap: 20 },
  eaten: { flex: 1 },
});
