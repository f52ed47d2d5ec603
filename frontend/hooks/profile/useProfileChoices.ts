import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import type { Activity, Allergen, DietType, Goal, UserRead } from '../../api/generated';

export type ProfileChoices = { dietType: DietType; activity: Activity; goal: Goal; allergens: Allergen[] };

export type ProfileChoicesForm = {
  choices: ProfileChoices;
  isDirty: boolean;
  updateChoices: (changes: Partial<ProfileChoices>) => void;
};

/** The profile's multiple-choice answers. A new account starts with a default for each. */
export function useProfileChoices(user: UserRead): ProfileChoicesForm {
  const initialChoices: ProfileChoices = {
    dietType: user.dietType ?? 'vegan',
    activity: user.activity ?? 'light',
    goal: user.goal ?? 'keep',
    allergens: user.allergens,
  };
  const [choices, setChoices] = useState(initialChoices);
  return {
    choices,
    isDirty: !isEqual(choices, initialChoices),
    updateChoices: (changes) => setChoices({ ...choices, ...changes }),
  };
}
