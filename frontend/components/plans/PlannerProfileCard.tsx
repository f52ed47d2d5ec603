import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { useTargetKcalText } from '../../hooks/plans/useTargetKcalText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';

/** What the planner takes from the member's profile. */
export function PlannerProfileCard(): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { dietType, allergens } = useUser();
  const kcalText = useTargetKcalText();
  return (
    <Card title={t('planner.profile')}>
      <Row isWrapping gap="sm">
        {dietType && <Badge icon="leaf" label={t(`common:dietTypes.${dietType}`)} />}
        {kcalText !== undefined && <Badge icon="flame" label={kcalText} />}
        {allergens.map((allergen) => (
          <Badge
            key={allergen}
            tone="neutral"
            label={t('planner.without', { name: t(`common:allergens.${allergen}`).toLowerCase() })}
          />
        ))}
      </Row>
    </Card>
  );
}
