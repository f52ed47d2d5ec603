import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meal } from '../../api/generated';
import { MEALS } from '../../domain/logDays';
import { Select } from '../ui/Select';

type Props = { value: Meal; onChange: (meal: Meal) => void };

export function MealSelect(props: Props): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const options = MEALS.map((meal) => ({ value: meal, label: t(`common:meals.${meal}`) }));
  return <Select label={t('portion.meal')} options={options} {...props} />;
}
