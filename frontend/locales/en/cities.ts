import countries from './countries.json';

export const cities = {
  pickerTitle: 'Choose a city',
  search: 'Search cities',
  venueCount_one: '{{formattedCount}} place',
  venueCount_other: '{{formattedCount}} places',
  noResults: 'No city by that name',
  noResultsMessage: 'Check the spelling, or try the nearest larger town.',
  myCity: 'My city',
  notSet: 'For places and events near you',
  remove: 'Remove my city',
  credit: 'City data from GeoNames (CC BY 4.0)',
  countries: countries as Record<string, string>,
  errors: { city_not_found: 'We don’t know that city. Choose another one.' },
};
