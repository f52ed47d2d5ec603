import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '../../domain/shoppingList';
import { useFormatter } from '../shared/useFormatter';

const THOUSANDFOLD_UNITS = { g: 'kg', ml: 'l' };

type AisleSection = { title: string; items: ShoppingItem[] };
type ShoppingTexts = {
  formatAmount: (item: ShoppingItem) => string;
  groupByAisle: (items: ShoppingItem[]) => AisleSection[];
  /** Returns `items` as plain text, for sharing. */
  formatList: (items: ShoppingItem[]) => string;
};

export function useShoppingTexts(): ShoppingTexts {
  const { t } = useTranslation('plans');
  const { formatNumber, formatFraction, getName } = useFormatter();

  function formatAmount({ amount, unit }: ShoppingItem): string {
    if (unit === 'piece') return formatNumber(amount, 0);
    if (unit !== 'g' && unit !== 'ml')
      return `${formatFraction(amount)} ${t(`units.${unit}`, { count: Math.ceil(amount) })}`;
    return amount < 1000
      ? `${amount} ${unit}`
      : `${formatNumber(amount / 1000, 1)} ${THOUSANDFOLD_UNITS[unit]}`;
  }

  function groupByAisle(items: ShoppingItem[]): AisleSection[] {
    return uniq(items.map((item) => item.aisle)).map((aisle) => ({
      title: t(`aisles.${aisle}`),
      items: sortBy(
        items.filter((item) => item.aisle === aisle),
        getName,
      ),
    }));
  }

  function formatList(items: ShoppingItem[]): string {
    const sections = groupByAisle(items).map((section) =>
      [section.title, ...section.items.map((item) => `- ${getName(item)}: ${formatAmount(item)}`)].join('\n'),
    );
    return [t('shopping.title'), ...sections].join('\n\n');
  }

  return { formatAmount, groupByAisle, formatList };
}
