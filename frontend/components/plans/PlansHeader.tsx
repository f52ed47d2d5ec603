import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentDay } from '../../domain/plans';
import { useActiveEnrolment } from '../../hooks/plans/useEnrolment';
import { usePlanTexts } from '../../hooks/plans/usePlanTexts';
import { useToday } from '../../hooks/shared/useClock';
import { TabHeader } from '../shared/TabHeader';

export function PlansHeader(): ReactNode {
  const { t } = useTranslation('plans');
  const { getTitle, getOwnTitle } = usePlanTexts();
  const today = useToday();
  const enrolment = useActiveEnrolment();
  if (!enrolment) return <TabHeader hasOverlap title={t('title')} subtitle={t('subtitle')} />;

  const { plan } = enrolment;
  const progress = t('active.progress', { day: getCurrentDay(enrolment, today), days: plan.days });
  const origin = plan.isPersonal ? t('active.personal') : getTitle(plan);
  return <TabHeader hasOverlap title={getOwnTitle(plan)} subtitle={`${progress} · ${origin}`} />;
}
