import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import type { OpenPeriodRead, OpenStatusRead, VenueSummary } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { countDaysBetween } from '../../domain/dates';
import { calculateDistance, type Position } from '../../domain/positions';
import { useFormatter } from '../shared/useFormatter';

type VenueFormatter = {
  /** The cuisines that have a translation, in alphabetical order. */
  cuisineOptions: { value: string; label: string }[];
  formatCuisine: (cuisine: string) => string;
  /** "Café · Breakfast · Cake" */
  formatDescription: (venue: Pick<VenueSummary, 'category' | 'cuisines'>) => string;
  formatDistance: (from: Position, to: Position) => string;
  formatOpenStatus: (status: OpenStatusRead) => string;
  formatPeriod: (period: OpenPeriodRead) => string;
};

export function useVenueFormatter(): VenueFormatter {
  const { t } = useTranslation('places');
  const { formatDate, formatNumber } = useFormatter();
  const { unitSystem } = useUser();
  const cuisineNames = new Map(Object.entries(t('cuisines', { returnObjects: true })));

  function formatCuisine(cuisine: string): string {
    return cuisineNames.get(cuisine) ?? upperFirst(cuisine.replaceAll('_', ' '));
  }

  function formatDistance(from: Position, to: Position): string {
    const isImperial = unitSystem === 'imperial';
    const distance = calculateDistance(from, to, isImperial ? 'miles' : 'kilometers');
    const decimalCount = distance < 10 ? 1 : 0;
    if (isImperial) return `${formatNumber(Math.max(distance, 0.1), decimalCount)} mi`;
    const meters = Math.max(1, Math.round(distance * 100)) * 10;
    return meters < 1000 ? `${meters} m` : `${formatNumber(distance, decimalCount)} km`;
  }

  function formatOpenStatus({ isOpen, localDate, changeDate, changeTime: time }: OpenStatusRead): string {
    if (changeDate === null) return isOpen ? t('hours.allDay') : t('hours.closedNow');
    const dayCount = countDaysBetween(localDate, changeDate);
    if (isOpen) return dayCount === 0 ? t('hours.openUntil', { time }) : t('hours.allDay');
    if (dayCount === 0) return t('hours.opensToday', { time });
    if (dayCount === 1) return t('hours.opensTomorrow', { time });
    return t('hours.opensOn', { day: formatDate(changeDate, 'weekdayShort'), time });
  }

  return {
    cuisineOptions: [...cuisineNames]
      .map(([value, label]) => ({ value, label }))
      .sort((first, second) => first.label.localeCompare(second.label)),
    formatCuisine,
    formatDistance,
    formatOpenStatus,
    formatDescription: ({ category, cuisines }) =>
      [...new Set([t(`categories.${category}`), ...cuisines.map(formatCuisine)])].join(' · '),
    formatPeriod: ({ opens, closes }) =>
      opens === '00:00' && closes === '24:00' ? t('hours.allDay') : `${opens}–${closes}`,
  };
}
