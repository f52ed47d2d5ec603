import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useVenueFormatter } from './useVenueFormatter';
import { buildUser } from '../../tests/factories';
import { renderInApp } from '../../tests/renderInApp';

function FormattedText({ format }) {
  return <Text testID="text">{format(useVenueFormatter())}</Text>;
}

it.each([
  [true, '2027-01-08', 'Open until 09:00'],
  [true, null, 'Open 24 hours'],
  [false, '2027-01-08', 'Closed · opens 09:00'],
  [false, '2027-01-09', 'Closed · opens tomorrow 09:00'],
  [false, '2027-01-11', 'Closed · opens Mon 09:00'],
  [false, null, 'Closed this week'],
])('formats isOpen %s with a change on %s as "%s"', async (isOpen, changeDate, expectedText) => {
  const status = { isOpen, localDate: '2027-01-08', changeDate, changeTime: changeDate && '09:00' };

  await renderInApp(<FormattedText format={(formatter) => formatter.formatOpenStatus(status)} />);

  expect(screen.getByTestId('text')).toHaveTextContent(expectedText);
});

it.each([
  [0, 'metric', '10 m'],
  [0.004, 'metric', '440 m'],
  [0.00898, 'metric', '1 km'],
  [0.02, 'metric', '2.2 km'],
  [0.02, 'imperial', '1.4 mi'],
])('formats %d degrees of latitude in %s units as %s', async (lat, unitSystem, expectedText) => {
  const format = (formatter) => formatter.formatDistance({ lat: 0, lng: 0 }, { lat, lng: 0 });

  await renderInApp(<FormattedText format={format} />, { user: buildUser({ unitSystem }) });

  expect(screen.getByTestId('text')).toHaveTextContent(expectedText);
});
