import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogEntryRead, Meal } from '../../api/generated';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Props = { meal: Meal; entries: LogEntryRead[] };

export function MealCard({ meal, entries }: Props): ReactNode {
  const { t } = useTranslation();
  const { getName, formatNumber } = useFormatter();
  const { formatAmountWithGrams } = useAmountFormatter();
  return (
    <Card isList role="region" aria-label={t(`meals.${meal}`)} title={t(`meals.${meal}`)}>
      {entries.map(({ grams, portion, ...entry }) => (
        <ListRow
          key={entry.id}
          title={getName(entry)}
          subtitle={grams === null ? undefined : formatAmountWithGrams({ grams, portion })}
          leading={<FoodThumbnail thumbnail={entry.thumbnail} />}
          trailing={<Text variant="strong">{formatNumber(entry.nutrients.kcal ?? 0, 0)}</Text>}
        />
      ))}
    </Card>
  );
}
