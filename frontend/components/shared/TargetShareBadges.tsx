import type { ReactNode } from 'react';

import type { CalendarDate } from '../../domain/dates';
import type { NutrientAmounts } from '../../domain/nutrients';
import { getTargetsForDate } from '../../domain/targets';
import { listTopTargetShares } from '../../domain/targetShares';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useTargetHistory } from '../../hooks/targets/useTargets';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

type Props = { amounts: NutrientAmounts; date: CalendarDate };

/** The daily targets to which `amounts` contributes most: "Folate 68%". */
export function TargetShareBadges({ amounts, date }: Props): ReactNode {
  const { formatNumber, getName } = useFormatter();
  const history = useTargetHistory().data;
  const shares = history ? listTopTargetShares(amounts, getTargetsForDate(history, date)) : [];
  if (shares.length === 0) return null;
  return (
    <Row isWrapping gap="xs">
      {shares.map(({ nutrient, share }) => (
        <Badge key={nutrient.code} label={`${getName(nutrient)} ${formatNumber(share * 100, 0)}%`} />
      ))}
    </Row>
  );
}
