import { type ReactNode, useReducer, useState } from 'react';

import { FilterBar } from './FilterBar';
import { VenueList } from './VenueList';
import { VenueMapSection } from './VenueMapSection';
import type { VenueSort } from '../../api/generated';
import type { SearchArea } from '../../domain/searchArea';
import { applyFilterChange, DEFAULT_FILTERS } from '../../domain/venues';
import { useDebouncedValue } from '../../hooks/shared/useDebouncedValue';

type Props = { area: SearchArea; onAreaPress: () => void };

export function VenueBrowser({ area, onAreaPress }: Props): ReactNode {
  const [filters, changeFilters] = useReducer(applyFilterChange, DEFAULT_FILTERS);
  const [sort, setSort] = useState<VenueSort>('distance');
  const [isMapShown, setIsMapShown] = useState(false);
  const appliedFilters = { ...filters, q: useDebouncedValue(filters.q.trim()) };

  return (
    <>
      <FilterBar
        area={area}
        filters={filters}
        sort={sort}
        isMapShown={isMapShown}
        onFilterChange={changeFilters}
        onSortChange={setSort}
        onToggleMap={() => setIsMapShown(!isMapShown)}
        onAreaPress={onAreaPress}
      />
      {isMapShown ? (
        <VenueMapSection key={area.city?.id} area={area} filters={appliedFilters} />
      ) : (
        <VenueList area={area} filters={appliedFilters} sort={sort} onFilterChange={changeFilters} />
      )}
    </>
  );
}
