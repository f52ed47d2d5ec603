import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StarInput } from './Stars';
import { VenuePicture } from './VenuePicture';
import type { ReviewWrite, VenueSummary } from '../../api/generated';
import { REVIEW_LENGTH } from '../../domain/venues';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FieldError } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

type Props = { venue: VenueSummary; control: Control<ReviewWrite> };

export function ReviewFields({ venue, control }: Props): ReactNode {
  const { t } = useTranslation('places');
  const { formatNumber } = useFormatter();
  const {
    field: { value: stars, onChange: setStars },
    fieldState: { error },
  } = useController({ control, name: 'stars' });
  const text = useWatch({ control, name: 'text' });

  return (
    <>
      <Column gap="sm" style={styles.rating}>
        <VenuePicture venue={venue} />
        <Text variant="heading" align="center">
          {venue.name}
        </Text>
        <StarInput value={stars} onChange={setStars} />
        {error ? (
          <FieldError message={error.message} />
        ) : (
          <Text variant="caption" color="secondaryText">
            {t('reviews.verdicts', { returnObjects: true })[stars]}
          </Text>
        )}
      </Column>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.textPlaceholder')}
        hint={`${formatNumber(text.trim().length)} / ${formatNumber(REVIEW_LENGTH.max)}`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'center' },
});
