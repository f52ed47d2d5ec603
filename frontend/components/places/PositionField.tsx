import { type ReactNode, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import {
  calculateDistance,
  createRegion,
  formatPosition,
  parsePosition,
  type Position,
  roundPosition,
  STREET_SPAN_DEGREES,
} from '../../domain/positions';
import { useLocationRequestMutation } from '../../hooks/places/useLocation';
import type { VenueFormControl } from '../../hooks/places/useVenueForm';
import type { VenueMapHandle } from '../../services/venueMap';
import { CityPickerSheet } from '../shared/CityPickerSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const PIN_SIZE = 38;
const COORDINATE_DECIMAL_COUNT = 5;
/** A map reports a slightly different centre after its layout, which is no movement by the user. */
const MIN_MOVEMENT_METERS = 3;

export function PositionField({ control }: { control: VenueFormControl }): ReactNode {
  const { t } = useTranslation(['places', 'cities']);
  const { VenueMap } = useServices();
  const locationRequest = useLocationRequestMutation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'position' });
  const mapRef = useRef<VenueMapHandle>(null);
  const [mapCenter, setMapCenter] = useState(parsePosition(value));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function storePosition(position: Position): void {
    setMapCenter(position);
    onChange(formatPosition(position));
  }

  function showPosition(position?: Position | null): void {
    if (!position) return;
    storePosition(position);
    mapRef.current?.showRegion(createRegion(position, STREET_SPAN_DEGREES));
  }

  function handleRegionChange(center: Position): void {
    if (mapCenter && calculateDistance(mapCenter, center, 'meters') < MIN_MOVEMENT_METERS) return;
    storePosition(roundPosition(center, COORDINATE_DECIMAL_COUNT));
  }

  return (
    <Column gap="sm">
      <Text variant="label">{mapCenter ? t('form.moveMap') : t('form.position')}</Text>
      {mapCenter && (
        <View style={styles.map}>
          <VenueMap
            ref={mapRef}
            initialRegion={createRegion(mapCenter, STREET_SPAN_DEGREES)}
            onRegionChange={handleRegionChange}
          />
          <View style={styles.pin}>
            <Icon name="location" size={PIN_SIZE} color="link" />
          </View>
        </View>
      )}
      <Row isWrapping gap="sm" style={styles.buttons}>
        <Button
          isCompact
          variant="tinted"
          icon="navigate"
          label={t('location.use')}
          isLoading={locationRequest.isPending}
          onPress={() =>
            locationRequest.mutate(undefined, { onSuccess: ({ position }) => showPosition(position) })
          }
        />
        <Button
          isCompact
          variant="tinted"
          label={t('cities:pickerTitle')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <TextField
        ref={ref}
        label={t('form.coordinates')}
        hint={t('form.coordinatesHint')}
        error={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={() => showPosition(parsePosition(value))}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
      />
      {isPickerOpen && (
        <CityPickerSheet
          onClose={() => setIsPickerOpen(false)}
          onSelect={(city) => {
            setIsPickerOpen(false);
            showPosition(city);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
  },
  // The margin puts the pin's tip on the map's centre.
  pin: { marginBottom: PIN_SIZE, pointerEvents: 'none' },
  buttons: { rowGap: 0 },
});
