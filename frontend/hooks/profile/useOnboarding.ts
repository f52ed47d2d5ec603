import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type BodyForm, type BodyProfile, useBodyForm } from './useBodyForm';
import { useGoalCaution } from './useGoalCaution';
import { useProfileActions } from './useProfileActions';
import { type ProfileChoicesForm, useProfileChoices } from './useProfileChoices';
import { useUser } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSignOut } from '../auth/useSignOut';
import type { Submission } from '../shared/useServerForm';

const STEPS = ['dietType', 'allergens', 'body', 'activity', 'goal', 'b12', 'targets'] as const;

type Onboarding = {
  step: (typeof STEPS)[number];
  progress: { stepIndex: number; stepCount: number };
  bodyForm: BodyForm;
  choicesForm: ProfileChoicesForm;
  stepForm: Submission;
  goBack: () => void;
};

/**
 * The profile is saved after the goal step, so that the last step can show the server's targets.
 * The session gets the saved user only after the last step, because that replaces onboarding with Today.
 */
export function useOnboarding(): Onboarding {
  const user = useUser();
  const session = useSession();
  const { subscribeToBackButton } = useServices();
  const { saveProfile } = useProfileActions();
  const confirmGoal = useGoalCaution();
  const signOut = useSignOut();
  const bodyForm = useBodyForm(user);
  const choicesForm = useProfileChoices(user);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  const {
    mutate,
    data: savedUser,
    isPending,
    error,
  } = useMutation({
    mutationFn: saveProfile,
    onSuccess: () => setStepIndex(STEPS.indexOf('b12')),
  });

  useEffect(() => {
    if (stepIndex > 0) return subscribeToBackButton(() => setStepIndex(stepIndex - 1));
  }, [stepIndex, subscribeToBackButton]);

  async function submitProfile(bodyProfile: BodyProfile): Promise<void> {
    const profile = { ...bodyProfile, ...choicesForm.choices };
    if (await confirmGoal(profile)) mutate(profile);
  }

  function submitForm(): void {
    if (step === 'body') void bodyForm.submitForm(showNextStep);
    else if (step === 'goal') void bodyForm.submitForm(submitProfile);
    else if (step === 'targets' && savedUser) void session.updateUser(savedUser);
    else showNextStep();
  }

  return {
    step,
    progress: { stepIndex, stepCount: STEPS.length },
    bodyForm,
    choicesForm,
    stepForm: { submitForm, isPending, error: step === 'goal' ? error : null },
    goBack: stepIndex === 0 ? signOut : () => setStepIndex(stepIndex - 1),
  };
}
