import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OsmCredit } from './OsmCredit';
import { VenueCard } from './VenueCard';
import type { VenueSort } from '../../api/generated';
import { spacing } from '../../constants/theme';
import type { SearchArea } from '../../domain/searchArea';
import { DEFAULT_FILTERS, hasNarrowingFilter, type VenueFilters } from '../../domain/venues';
import { useVenueListQuery } from '../../hooks/places/useVenues';
import { EmptyState } from '../shared/EmptyState';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = {
  area: SearchArea;
  filters: VenueFilters;
  sort: VenueSort;
  onFilterChange: (change: Partial<VenueFilters>) => void;
};

function NoVenues({ area, filters, onFilterChange }: Props): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const { includeVeganOptions } = filters;
  const clearAction = {
    label: t('filters.clear'),
    onPress: () => onFilterChange({ ...DEFAULT_FILTERS, includeVeganOptions }),
  };

  return (
    <Card isList>
      {hasNarrowingFilter(filters) ? (
        <EmptyState illustration="magnifyingGlass" title={t('list.noMatches')} action={clearAction} />
      ) : (
        <EmptyState illustration="worldMap" title={t('list.empty')} />
      )}
      {!includeVeganOptions && (
        <Button
          variant="plain"
          label={t('list.showVeganOptions')}
          onPress={() => onFilterChange({ includeVeganOptions: true })}
        />
      )}
      <Button
        variant="plain"
        label={t('suggest.title')}
        onPress={() => navigation.navigate('SuggestVenue', { position: area.origin })}
      />
    </Card>
  );
}

export function VenueList(props: Props): ReactNode {
  const { t } = useTranslation('places');
  const { area, filters, sort } = props;
  const query = useVenueListQuery(area, filters, sort);

  const header = (
    <Column gap="xs" style={styles.header}>
      {query.data && <OfflineBanner />}
      <Row isWrapping justify="space-between" style={styles.caption}>
        <Text variant="small" color="secondaryText">
          {sort === 'distance' && area.city ? t('list.fromCentre') : t(`sorts.${sort}`)}
        </Text>
        <OsmCredit />
      </Row>
    </Column>
  );

  return (
    <PagedList
      // Another search starts at the top of the list.
      key={JSON.stringify([area.city?.id, filters, sort])}
      query={query}
      header={header}
      renderItem={(venue) => <VenueCard venue={venue} origin={area.origin} />}
      emptyState={<NoVenues {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm },
  caption: { rowGap: 0, paddingHorizontal: spacing.xs },
});
