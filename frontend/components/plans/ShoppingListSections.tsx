import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShoppingDayChips } from './ShoppingDayChips';
import { ShoppingItemRow } from './ShoppingItemRow';
import { ShoppingProgressCard } from './ShoppingProgressCard';
import type { EnrolmentRead } from '../../api/generated';
import { useShoppingList } from '../../hooks/plans/useShoppingList';
import { useShoppingTexts } from '../../hooks/plans/useShoppingTexts';
import { EmptyState } from '../shared/EmptyState';
import { Card } from '../ui/Card';

type Props = { enrolment: EnrolmentRead };

export function ShoppingListSections({ enrolment }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { groupByAisle } = useShoppingTexts();
  const list = useShoppingList(enrolment);
  return (
    <>
      <ShoppingDayChips enrolment={enrolment} selectedDays={list.days} onToggle={list.toggleDay} />
      {list.items.length > 0 ? (
        <ShoppingProgressCard list={list} />
      ) : (
        <EmptyState
          illustration="basket"
          title={t('shopping.emptyTitle')}
          message={t('shopping.emptyMessage')}
        />
      )}
      {groupByAisle(list.items).map(({ title, items }) => (
        <Card key={title} isList title={title}>
          {items.map((item) => (
            <ShoppingItemRow
              key={item.key}
              item={item}
              isChecked={list.isChecked(item)}
              onToggle={() => list.toggleItem(item)}
            />
          ))}
        </Card>
      ))}
    </>
  );
}
