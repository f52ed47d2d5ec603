import type { ReactNode } from 'react';

import { ShoppingItemRow } from './ShoppingItemRow';
import type { ShoppingItem } from '../../domain/shoppingList';
import type { ShoppingList } from '../../hooks/plans/useShoppingList';
import { useShoppingTexts } from '../../hooks/plans/useShoppingTexts';
import { Card } from '../ui/Card';

type Props = { list: ShoppingList; items: ShoppingItem[] };

export function ShoppingAisleCards({ list, items }: Props): ReactNode {
  const { groupByAisle } = useShoppingTexts();
  return groupByAisle(items).map((section) => (
    <Card key={section.title} isList title={section.title}>
      {section.items.map((item) => (
        <ShoppingItemRow
          key={item.key}
          item={item}
          isChecked={list.isChecked(item)}
          onToggle={() => list.setChecked([item], !list.isChecked(item))}
        />
      ))}
    </Card>
  ));
}
