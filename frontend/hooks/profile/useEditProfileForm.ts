import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { type BodyForm, type BodyProfile, useBodyForm } from './useBodyForm';
import { useGoalCaution } from './useGoalCaution';
import { useProfileActions } from './useProfileActions';
import { type ProfileChoicesForm, useProfileChoices } from './useProfileChoices';
import { useUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { playSaveHaptic, showToast } from '../../services/feedback';
import { useAuthSchemas } from '../auth/useAuthSchemas';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import type { Submission } from '../shared/useServerForm';
import { useValidatedForm } from '../shared/useValidatedForm';
import { useWeightEntries } from '../weight/useWeightEntries';

type EditProfileForm = Submission & {
  nameControl: Control<{ displayName: string }, unknown>;
  bodyForm: BodyForm;
  choicesForm: ProfileChoicesForm;
};

export function useEditProfileForm(): EditProfileForm {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const user = useUser();
  const session = useSession();
  const schemas = useAuthSchemas();
  const { saveProfile } = useProfileActions();
  const confirmGoal = useGoalCaution();

  // An entry that has not synced yet is newer than `user.weightKg`.
  const weightKg = useWeightEntries().items.at(-1)?.kg ?? user.weightKg;
  const bodyForm = useBodyForm({ ...user, weightKg });
  const choicesForm = useProfileChoices(user);
  const { control, handleSubmit } = useValidatedForm(object({ displayName: schemas.displayName }), {
    displayName: user.displayName,
  });
  const { isDirty } = useFormState({ control });
  const { allowExit } = useDiscardGuard(isDirty || bodyForm.isDirty || choicesForm.isDirty);
  const { mutate, isPending, error } = useMutation({
    mutationFn: saveProfile,
    onSuccess: (savedUser) => session.updateUser(savedUser),
  });

  function closeForm(): void {
    playSaveHaptic();
    showToast(t('edit.done'));
    allowExit();
    navigation.goBack();
  }

  async function submitProfile(displayName: string, bodyProfile: BodyProfile): Promise<void> {
    const profile = { displayName, ...bodyProfile, ...choicesForm.choices };
    if (await confirmGoal(profile)) mutate(profile, { onSuccess: closeForm });
  }

  const submitForm = handleSubmit(({ displayName }) =>
    bodyForm.submitForm((bodyProfile) => submitProfile(displayName, bodyProfile)),
  );
  return { nameControl: control, bodyForm, choicesForm, submitForm, isPending, error };
}
