import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { indicatorAppearance } from './indicatorAppearance';
import type { Indicator } from '../../domain/indicators';
import { getReferenceAmount } from '../../domain/targets';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/Progress';

type Props = { indicator: Indicator };

/** Renders nothing for a nutrient without a target. */
export function IndicatorBadge({ indicator, isSmall }: Props & { isSmall?: boolean }): ReactNode {
  const { t } = useTranslation('report');
  if (getReferenceAmount(indicator) === null) return null;
  const { state } = indicator;
  return <Badge isSmall={isSmall} label={t(`states.${state}`)} tone={indicatorAppearance[state].tone} />;
}

/** Renders nothing for a nutrient without a target. */
export function IndicatorBar({ indicator }: Props): ReactNode {
  const referenceAmount = getReferenceAmount(indicator);
  if (referenceAmount === null) return null;
  const { color } = indicatorAppearance[indicator.state];
  return <ProgressBar progress={indicator.amount / referenceAmount} color={color} />;
}
