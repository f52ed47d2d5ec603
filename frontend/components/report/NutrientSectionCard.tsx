import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NutrientRow } from './NutrientRow';
import { calculateIndicator, type ReportDay } from '../../domain/indicators';
import { REPORT_SECTIONS, type ReportNutrientCode, type ReportSection } from '../../domain/reportSections';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type Props = { section: ReportSection; days: ReportDay[]; onSelect: (code: ReportNutrientCode) => void };

export function NutrientSectionCard({ section, days, onSelect }: Props): ReactNode {
  const { t } = useTranslation('report');
  const rows = REPORT_SECTIONS[section].map((code) => ({ code, indicator: calculateIndicator(days, code) }));
  return (
    <Card title={t(`sections.${section}`)}>
      <View>
        {rows.map(({ code, indicator }) => (
          <NutrientRow key={code} indicator={indicator} onPress={() => onSelect(code)} />
        ))}
      </View>
      {rows.some(({ indicator }) => indicator.isIncomplete) && (
        <Text variant="caption" color="secondaryText">
          {t('incomplete')}
        </Text>
      )}
    </Card>
  );
}
