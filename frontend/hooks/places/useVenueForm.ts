import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, mixed, object, string } from 'yup';

import type { VenueWrite } from '../../api/generated';
import { formatPosition, parsePosition, type Position } from '../../domain/positions';
import {
  isWebsiteInput,
  MAX_NOTE_LENGTH,
  MAX_VENUE_TEXT_LENGTH,
  MAX_WEBSITE_LENGTH,
  VENUE_CATEGORIES,
  VENUE_DIETS,
} from '../../domain/venues';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useValidatedForm } from '../shared/useValidatedForm';

type SharedFields = Required<Omit<VenueWrite, 'lat' | 'lng'>> & { note: string };
type VenueFormValues = SharedFields & { position: string };
export type VenueFormOutput = SharedFields & { position: Position };
export type VenueFormControl = Control<VenueFormValues, unknown, VenueFormOutput>;

/** The form behind both a member's suggestion and the moderators' editor. Each shows some of its fields. */
export function useVenueForm(
  venue: Partial<VenueWrite> = {},
): UseFormReturn<VenueFormValues, unknown, VenueFormOutput> {
  const { t } = useTranslation('places');
  const { createTextSchema } = useFieldSchemas();
  const optionalText = createTextSchema({ min: 0, max: MAX_VENUE_TEXT_LENGTH });
  const { lat, lng } = venue;

  const schema = object({
    name: createTextSchema({ min: 1, max: MAX_VENUE_TEXT_LENGTH }),
    alternateName: optionalText,
    category: string().oneOf(VENUE_CATEGORIES).required(),
    diet: string().oneOf(VENUE_DIETS).required(),
    cuisines: array(string().required()).required(),
    addressText: optionalText,
    hours: optionalText,
    website: createTextSchema({ min: 0, max: MAX_WEBSITE_LENGTH }).test(
      'website',
      t('form.invalidWebsite'),
      (text) => text === '' || isWebsiteInput(text),
    ),
    position: mixed<Position>()
      .transform((text: string) => parsePosition(text))
      .required(t('form.invalidPosition')),
    note: createTextSchema({ min: 0, max: MAX_NOTE_LENGTH }),
  });

  const defaultValues: VenueFormValues = {
    name: venue.name ?? '',
    alternateName: venue.alternateName ?? '',
    category: venue.category ?? 'restaurant',
    diet: venue.diet ?? 'vegan',
    cuisines: venue.cuisines ?? [],
    addressText: venue.addressText ?? '',
    hours: venue.hours ?? '',
    website: venue.website ?? '',
    position: lat === undefined || lng === undefined ? '' : formatPosition({ lat, lng }),
    note: '',
  };
  return useValidatedForm(schema, defaultValues);
}
