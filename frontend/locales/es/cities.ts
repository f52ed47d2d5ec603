import countries from './countries.json';
import type { cities as english } from '../en/cities';

export const cities: typeof english = {
  pickerTitle: 'Elige una ciudad',
  search: 'Buscar ciudades',
  venueCount_one: '{{formattedCount}} lugar',
  venueCount_other: '{{formattedCount}} lugares',
  noResults: 'No hay ciudades con ese nombre',
  noResultsMessage: 'Revisa cómo se escribe o prueba con la ciudad grande más cercana.',
  myCity: 'Mi ciudad',
  notSet: 'Para ver lugares y eventos cerca de ti',
  remove: 'Quitar mi ciudad',
  credit: 'Datos de ciudades de GeoNames (CC BY 4.0)',
  countries,
  errors: { city_not_found: 'No conocemos esa ciudad. Elige otra.' },
};
