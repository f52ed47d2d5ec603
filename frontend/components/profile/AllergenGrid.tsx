import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Allergen } from '../../api/generated';
import { allergenPictures } from '../../constants/profilePictures';
import type { ProfileChoicesForm } from '../../hooks/profile/useProfileChoices';
import { OptionTile } from '../shared/OptionTile';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const ALLERGENS = Object.keys(allergenPictures) as Allergen[];

type Props = { form: ProfileChoicesForm };

export function AllergenGrid({ form: { choices, updateChoices } }: Props): ReactNode {
  const { t } = useTranslation(['common', 'profile']);
  return (
    <>
      <Row isWrapping gap="sm">
        {ALLERGENS.map((allergen) => (
          <OptionTile
            key={allergen}
            role="checkbox"
            title={t(`allergens.${allergen}`)}
            picture={allergenPictures[allergen]}
            isSelected={choices.allergens.includes(allergen)}
            onPress={() => updateChoices({ allergens: xor(choices.allergens, [allergen]) })}
          />
        ))}
      </Row>
      <Notice message={t('profile:fields.allergensHint')} />
    </>
  );
}
