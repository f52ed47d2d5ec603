import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { B12ReportCard } from './B12ReportCard';
import { LockedNutrients } from './LockedNutrients';
import { NutrientSectionCard } from './NutrientSectionCard';
import { useUser } from '../../context/AccountContext';
import type { CalendarDate } from '../../domain/dates';
import { listLoggedDays, type ReportDay } from '../../domain/indicators';
import { getMealForHour } from '../../domain/logDays';
import type { ReportPeriod } from '../../domain/reportPeriods';
import { type ReportNutrientCode, SUBSCRIBER_SECTIONS } from '../../domain/reportSections';
import { useCurrentHour } from '../../hooks/shared/useClock';
import { EmptyState } from '../shared/EmptyState';
import { Card } from '../ui/Card';

type Props = PropsWithChildren<{ period: ReportPeriod; date: CalendarDate; days: ReportDay[] }>;

/** The nutrient rows of a period. `children` stand between the free rows and the subscriber's rows. */
export function ReportSections({ period, date, days, children }: Props): ReactNode {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { isSubscriber } = useUser();
  const meal = getMealForHour(useCurrentHour());
  const hasEntries = listLoggedDays(days).length > 0;

  function openNutrient(code: ReportNutrientCode): void {
    navigation.navigate('NutrientDetail', { code, period, date });
  }

  return (
    <>
      {hasEntries ? (
        <NutrientSectionCard section="macros" days={days} onSelect={openNutrient} />
      ) : (
        <Card>
          <EmptyState
            illustration="barChart"
            title={t(`empty.${period}`)}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('AddFood', { date, meal }),
            }}
          />
        </Card>
      )}
      <B12ReportCard date={date} days={days} onSelect={openNutrient} />
      {children}
      {!isSubscriber && <LockedNutrients />}
      {isSubscriber &&
        hasEntries &&
        SUBSCRIBER_SECTIONS.map((section) => (
          <NutrientSectionCard key={section} section={section} days={days} onSelect={openNutrient} />
        ))}
    </>
  );
}
