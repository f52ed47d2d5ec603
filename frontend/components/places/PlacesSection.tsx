import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { VenueBrowser } from './VenueBrowser';
import { spacing } from '../../constants/theme';
import type { SearchAreaState } from '../../hooks/places/useSearchArea';
import { CityPickerSheet } from '../shared/CityPickerSheet';
import { EmptyState } from '../shared/EmptyState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/Skeleton';

type Props = SearchAreaState & {
  /** A hidden section keeps its filters and its map. */
  isVisible: boolean;
};

export function PlacesSection({
  area,
  isLoading,
  isVisible,
  selectCity,
  selectOwnLocation,
}: Props): ReactNode {
  const { t } = useTranslation(['places', 'cities']);
  const isFocused = useIsFocused();
  // Until the user opens or closes it, the picker is open whenever there is no area.
  const [pickerChoice, setPickerChoice] = useState<boolean | null>(null);
  const isPickerOpen = pickerChoice ?? (!area && !isLoading && isVisible && isFocused);

  // A first position can take seconds, which the user need not wait for.
  const loadingState = (
    <>
      <ListSkeleton rowCount={4} />
      <Button variant="plain" label={t('cities:pickerTitle')} onPress={() => setPickerChoice(true)} />
    </>
  );

  const prompt = (
    <Card isList>
      <EmptyState
        illustration="worldMap"
        title={t('location.promptTitle')}
        message={t('location.promptMessage')}
        action={{ label: t('cities:pickerTitle'), onPress: () => setPickerChoice(true) }}
      />
      <Button variant="plain" icon="navigate" label={t('location.use')} onPress={selectOwnLocation} />
    </Card>
  );

  return (
    <Column isFlexible style={!isVisible && styles.hidden}>
      {area ? (
        <VenueBrowser area={area} onAreaPress={() => setPickerChoice(true)} />
      ) : (
        <ScrollView contentContainerStyle={styles.page}>{isLoading ? loadingState : prompt}</ScrollView>
      )}
      {isPickerOpen && (
        <CityPickerSheet
          onClose={() => setPickerChoice(false)}
          onSelect={(city) => {
            setPickerChoice(false);
            selectCity(city);
          }}
        >
          <ListRow
            title={t('location.use')}
            leading={<IconTile icon="navigate" />}
            onPress={() => {
              setPickerChoice(false);
              selectOwnLocation();
            }}
          />
        </CityPickerSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  page: { padding: spacing.page },
});
