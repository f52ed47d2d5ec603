import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { VenueMap } from './VenueMap';
import { renderInApp } from '../tests/renderInApp';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const REGION = { lat: 52.5, lng: 13.4, latSpan: 0.1, lngSpan: 0.2 };
const NATIVE_REGION = { latitude: 52.5, longitude: 13.4, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const MARKER = { key: 'venue', position: { lat: 1, lng: 2 }, label: 'Turnip House', view: null };

async function renderMap(props = {}) {
  await renderInApp(<VenueMap initialRegion={REGION} markers={[MARKER]} {...props} />);
  return screen.UNSAFE_getByType('MapView');
}

it('converts the region and marker positions for the native map', async () => {
  const map = await renderMap();

  expect(map.props.initialRegion).toEqual(NATIVE_REGION);
  expect(screen.getByLabelText(MARKER.label).props.coordinate).toEqual({ latitude: 1, longitude: 2 });
});

it('reports the region when a movement ends', async () => {
  const onRegionChange = jest.fn();

  fireEvent(await renderMap({ onRegionChange }), 'regionChangeComplete', NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it.each([
  ['press', 1],
  ['marker-press', 0],
])('reports the action "%s" as %d background presses', async (action, expectedCount) => {
  const onBackgroundPress = jest.fn();

  fireEvent(await renderMap({ onBackgroundPress }), 'press', { nativeEvent: { action } });

  expect(onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
});

it('stops tracking the view of a drawn marker', async () => {
  await renderMap();

  await waitFor(() => expect(screen.getByLabelText(MARKER.label).props.tracksViewChanges).toBe(false), {
    timeout: 10_000,
  });
});
