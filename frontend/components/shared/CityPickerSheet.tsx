import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import type { CityRead } from '../../api/generated';
import { useCitySearchQuery } from '../../hooks/cities/useCities';
import { useDebouncedValue } from '../../hooks/shared/useDebouncedValue';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type SearchProps = {
  /** The parent closes the sheet. */
  onSelect: (city: CityRead) => void;
  /** Other choices, which stand above the cities until the user types. */
  children?: ReactNode;
};

function CityRow({ city, onPress }: { city: CityRead; onPress: () => void }): ReactNode {
  const { t } = useTranslation('cities');
  const { formatNumber, getName } = useFormatter();
  const count = city.venueCount;
  return (
    <ListRow
      title={getName(city)}
      subtitle={[city.regionCode, t(`countries.${city.countryCode}`)].filter(Boolean).join(', ')}
      trailing={
        count > 0 && <Badge label={t('venueCount', { count, formattedCount: formatNumber(count) })} />
      }
      onPress={onPress}
    />
  );
}

function CitySearch({ onSelect, children }: SearchProps): ReactNode {
  const { t } = useTranslation('cities');
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const query = useCitySearchQuery(useDebouncedValue(searchText.trim()));

  // The full height keeps the search field still while the number of results changes.
  return (
    <Column gap="sm" style={{ minHeight: height }}>
      <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      {searchText === '' && children}
      <QueryState query={query}>
        {(cities) => (
          <Column>
            {cities.map((city) => (
              <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
            ))}
            {cities.length === 0 && (
              <EmptyState illustration="worldMap" title={t('noResults')} message={t('noResultsMessage')} />
            )}
          </Column>
        )}
      </QueryState>
      <Text variant="small" color="secondaryText" align="center">
        {t('credit')}
      </Text>
    </Column>
  );
}

export function CityPickerSheet({
  onClose,
  ...searchProps
}: SearchProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('cities');
  return (
    <Sheet title={t('pickerTitle')} onClose={onClose}>
      <CitySearch {...searchProps} />
    </Sheet>
  );
}
