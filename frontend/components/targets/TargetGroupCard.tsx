import type { ReactNode } from 'react';

import { TargetRow } from './TargetRow';
import type { TargetsRead } from '../../api/generated';
import { type Nutrient, nutrients } from '../../domain/nutrients';
import { getTargetMinimum } from '../../domain/targets';
import { Card } from '../ui/Card';

type Props = { title: string; groups: Nutrient['group'][]; targets: TargetsRead };

export function TargetGroupCard({ title, groups, targets }: Props): ReactNode {
  const rows = nutrients
    .map((nutrient) => ({ nutrient, amount: getTargetMinimum(targets, nutrient.code) }))
    .filter(({ nutrient, amount }) => groups.includes(nutrient.group) && amount > 0);
  return (
    <Card isList title={title}>
      {rows.map((row) => (
        <TargetRow key={row.nutrient.code} {...row} />
      ))}
    </Card>
  );
}
