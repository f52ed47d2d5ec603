import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { choicePictures } from '../../constants/profilePictures';
import type { ProfileChoicesForm } from '../../hooks/profile/useProfileChoices';
import { OptionCard } from '../shared/OptionCard';
import { Column } from '../ui/Layout';

const OPTIONS = {
  dietType: ['vegan', 'vegetarian'],
  activity: ['sedentary', 'light', 'moderate', 'active'],
  goal: ['lose', 'keep', 'gain'],
} as const;

export type ChoiceProps = { name: keyof typeof OPTIONS; form: ProfileChoicesForm };

export function ChoiceList({ name, form, onSelect }: ChoiceProps & { onSelect?: () => void }): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <Column gap="gap" role="radiogroup" aria-label={t(`fields.${name}`)}>
      {OPTIONS[name].map((option) => (
        <OptionCard
          key={option}
          title={t(`choices.${option}.title`)}
          description={t(`choices.${option}.description`)}
          picture={choicePictures[option]}
          isSelected={form.choices[name] === option}
          onPress={() => {
            form.updateChoices({ [name]: option });
            onSelect?.();
          }}
        />
      ))}
    </Column>
  );
}
