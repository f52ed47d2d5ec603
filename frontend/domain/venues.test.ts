import { createCityArea, getAreaParameters } from './searchArea';
import {
  applyFilterChange,
  DEFAULT_FILTERS,
  formatShareText,
  getPictureName,
  getWebsiteHost,
  isWebsiteInput,
} from './venues';

it.each([
  ['https://www.example.com/menu', 'example.com'],
  ['HTTP://example.com', 'example.com'],
  ['javascript:alert(1)//https://example.com', null],
  ['intent://example.com', null],
  ['https://example.com@other.example', null],
  ['', null],
])('gives the website "%s" the host %s', (url, expectedHost) => {
  expect(getWebsiteHost(url)).toBe(expectedHost);
});

it.each([
  ['example.com', true],
  ['example', false],
  ['tel:1.2', false],
])('reports "%s" as a website: %s', (text, expectedResult) => {
  expect(isWebsiteInput(text)).toBe(expectedResult);
});

it('turns veganOnly off when vegan options are included', () => {
  const filters = applyFilterChange({ ...DEFAULT_FILTERS, veganOnly: true }, { includeVeganOptions: true });

  expect(filters).toMatchObject({ veganOnly: false, includeVeganOptions: true });
});

it.each([
  [['regional', 'mexican', 'indian'], 'taco'],
  [['regional'], 'coffee'],
])('gives a café with the cuisines %j the picture %s', (cuisines, expectedName) => {
  expect(getPictureName({ category: 'cafe', cuisines })).toBe(expectedName);
});

it.each([
  [12, { cityId: 7 }],
  [0, { lat: 1, lng: 2 }],
])('searches a city that has %d venues by %j', (venueCount, expectedParameters) => {
  const area = createCityArea({ id: 7, lat: 1, lng: 2, venueCount });

  expect(getAreaParameters(area)).toEqual(expectedParameters);
});

it('shares the coordinates of a venue without an address', () => {
  const venue = { name: 'Turnip House', addressText: '', lat: 52.5, lng: 13.4 };

  expect(formatShareText(venue)).toBe('Turnip House\n52.5, 13.4');
});
