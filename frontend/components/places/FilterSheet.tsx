import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VenueSort } from '../../api/generated';
import { VENUE_SORTS, type VenueFilters } from '../../domain/venues';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

const SWITCH_NAMES = ['veganOnly', 'includeVeganOptions', 'openNow'] as const;

export type FilterProps = {
  filters: VenueFilters;
  sort: VenueSort;
  onFilterChange: (change: Partial<VenueFilters>) => void;
  onSortChange: (sort: VenueSort) => void;
};

type Props = FilterProps & { onClose: () => void };

export function FilterSheet({ filters, sort, onFilterChange, onSortChange, onClose }: Props): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      <SegmentedControl
        options={VENUE_SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
        value={sort}
        onChange={onSortChange}
      />
      {SWITCH_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`filters.${name}`)}
          subtitle={t(`filters.hints.${name}`)}
          value={filters[name]}
          onChange={(value) => onFilterChange({ [name]: value })}
        />
      ))}
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
