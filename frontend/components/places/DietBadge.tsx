import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VenueDiet } from '../../api/generated';
import type { Tone } from '../../constants/theme';
import { Badge } from '../ui/Badge';

export const DIET_TONES: Record<VenueDiet, Tone> = {
  vegan: 'success',
  vegetarian: 'warning',
  vegan_options: 'neutral',
};

export function DietBadge({ diet, isSmall }: { diet: VenueDiet; isSmall?: boolean }): ReactNode {
  const { t } = useTranslation('places');
  return (
    <Badge
      label={t(`diets.${diet}`)}
      tone={DIET_TONES[diet]}
      icon={diet === 'vegan' ? 'leaf' : undefined}
      isSmall={isSmall}
    />
  );
}
