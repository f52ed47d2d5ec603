import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { calculatePurchase, isStaple, type ShoppingItem } from '../../domain/shoppingList';
import { useFormatter } from '../shared/useFormatter';

const THOUSANDFOLD_UNITS = { g: 'kg', ml: 'l' };
const OUNCES_PER_POUND = 16;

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
  const { unitSystem } = useUser();

  function formatAmount(item: ShoppingItem): string {
    const { amount, unit } = calculatePurchase(item, unitSystem);
    switch (unit) {
      case 'piece':
        return formatNumber(amount, 0);
      case 'g':
      case 'ml':
        return amount < 1000
          ? `${amount} ${unit}`
          : `${formatNumber(amount / 1000, 1)} ${THOUSANDFOLD_UNITS[unit]}`;
      case 'oz':
        return amount < OUNCES_PER_POUND ? `${amount} oz` : `${formatFraction(amount / OUNCES_PER_POUND)} lb`;
      case 'fl oz':
        return `${amount} fl oz`;
      default:
        return `${formatFraction(amount)} ${t(`units.${unit}`, { count: Math.ceil(amount) })}`;
    }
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

  function formatSections(items: ShoppingItem[]): string[] {
    return groupByAisle(items).map((section) =>
      [section.title, ...section.items.map((item) => `- ${getName(item)}: ${formatAmount(item)}`)].join('\n'),
    );
  }

  function formatList(items: ShoppingItem[]): string {
    const [staples, groceries] = partition(items, isStaple);
    const paragraphs = [t('shopping.title'), ...formatSections(groceries)];
    if (staples.length > 0) paragraphs.push(t('shopping.staples.title'), ...formatSections(staples));
    return paragraphs.join('\n\n');
  }

  return { formatAmount, groupByAisle, formatList };
}
