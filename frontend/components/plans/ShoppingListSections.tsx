import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShoppingAisleCards } from './ShoppingAisleCards';
import { ShoppingDayChips } from './ShoppingDayChips';
import { ShoppingProgressCard } from './ShoppingProgressCard';
import { ShoppingStaplesHeading } from './ShoppingStaplesHeading';
import type { EnrolmentRead } from '../../api/generated';
import { isStaple } from '../../domain/shoppingList';
import { useShoppingList } from '../../hooks/plans/useShoppingList';
import { EmptyState } from '../shared/EmptyState';

type Props = { enrolment: EnrolmentRead };

export function ShoppingListSections({ enrolment }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const list = useShoppingList(enrolment);
  const [staples, groceries] = partition(list.items, isStaple);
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
      <ShoppingAisleCards list={list} items={groceries} />
      {staples.length > 0 && (
        <ShoppingStaplesHeading
          areAllChecked={staples.every(list.isChecked)}
          onChange={(areAllChecked) => list.setChecked(staples, areAllChecked)}
        />
      )}
      <ShoppingAisleCards list={list} items={staples} />
    </>
  );
}
