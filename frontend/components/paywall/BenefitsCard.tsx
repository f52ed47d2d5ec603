import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const BENEFITS = [
  { name: 'nutrients', icon: 'stats-chart', tone: 'success' },
  { name: 'suggestions', icon: 'nutrition', tone: 'danger' },
  { name: 'plans', icon: 'calendar', tone: 'warning' },
  { name: 'courses', icon: 'play-circle', tone: 'b12' },
] as const;

export function BenefitsCard(): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <Card isList>
      {BENEFITS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`benefits.${name}.title`)}
          subtitle={t(`benefits.${name}.description`)}
        />
      ))}
    </Card>
  );
}
