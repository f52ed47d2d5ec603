import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type FilterProps, FilterSheet } from './FilterSheet';
import { spacing } from '../../constants/theme';
import type { SearchArea } from '../../domain/searchArea';
import { VENUE_KINDS } from '../../domain/venues';
import { useVenueFormatter } from '../../hooks/places/useVenueFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Button } from '../ui/Button';
import { Chip, ChipScroller } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { SearchField } from '../ui/SearchField';
import { Select } from '../ui/Select';

const QUICK_FILTER_NAMES = ['veganOnly', 'openNow'] as const;

type Props = FilterProps & {
  area: SearchArea;
  isMapShown: boolean;
  onToggleMap: () => void;
  onAreaPress: () => void;
};

export function FilterBar({ area, isMapShown, onToggleMap, onAreaPress, ...filterProps }: Props): ReactNode {
  const { t } = useTranslation('places');
  const { getName } = useFormatter();
  const { cuisineOptions } = useVenueFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filters, sort, onFilterChange } = filterProps;

  return (
    <Column gap="xs" style={styles.bar}>
      <Row gap="sm">
        <Column isFlexible>
          <SearchField
            placeholder={t('filters.search')}
            value={filters.q}
            onChangeText={(q) => onFilterChange({ q })}
            trailing={
              <IconButton
                icon="options-outline"
                label={t('filters.title')}
                variant={filters.includeVeganOptions || sort !== 'distance' ? 'primary' : 'plain'}
                size={34}
                onPress={() => setIsSheetOpen(true)}
              />
            }
          />
        </Column>
        <Button
          isCompact
          variant="tinted"
          icon={isMapShown ? 'list' : 'map-outline'}
          label={isMapShown ? t('list.title') : t('map.title')}
          onPress={onToggleMap}
        />
      </Row>
      <ChipScroller>
        <Chip
          role="button"
          icon={area.city ? 'location' : 'navigate'}
          trailingIcon="chevron-down"
          label={area.city ? getName(area.city) : t('location.nearMe')}
          onPress={onAreaPress}
        />
        {QUICK_FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`filters.${name}`)}
            isSelected={filters[name]}
            onPress={() => onFilterChange({ [name]: !filters[name] })}
          />
        ))}
        {VENUE_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`kinds.${kind}`)}
            isSelected={filters.kind === kind}
            onPress={() => onFilterChange({ kind: filters.kind === kind ? undefined : kind })}
          />
        ))}
        <Select<string | null>
          isFilter
          label={t('form.cuisines')}
          options={[{ value: null, label: t('filters.anyCuisine') }, ...cuisineOptions]}
          value={filters.cuisine ?? null}
          onChange={(cuisine) => onFilterChange({ cuisine: cuisine ?? undefined })}
        />
      </ChipScroller>
      {isSheetOpen && <FilterSheet {...filterProps} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.page, paddingTop: spacing.gap },
});
