import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergenGrid } from '../../components/profile/AllergenGrid';
import { BodyFields } from '../../components/profile/BodyFields';
import { ChoiceList } from '../../components/profile/ChoiceList';
import { StepScreen } from '../../components/shared/StepScreen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { B12Setup } from '../../components/supplements/B12Setup';
import { TargetsSummary } from '../../components/targets/TargetsSummary';
import { useOnboarding } from '../../hooks/profile/useOnboarding';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const { step, progress, bodyForm, choicesForm, stepForm, goBack } = useOnboarding();
  const frame = { title: t(`steps.${step}.title`), progress, onBack: goBack };

  if (step === 'b12') {
    return (
      <StepScreen key={step} {...frame} illustration="pill">
        <B12Setup onDone={stepForm.submitForm} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      key={step}
      {...frame}
      message={t(`steps.${step}.message`)}
      footer={<SubmitButton label={t(step === 'targets' ? 'finish' : 'common:continue')} form={stepForm} />}
    >
      {(step === 'dietType' || step === 'activity' || step === 'goal') && (
        <ChoiceList name={step} form={choicesForm} />
      )}
      {step === 'allergens' && <AllergenGrid form={choicesForm} />}
      {step === 'body' && <BodyFields form={bodyForm} />}
      {step === 'targets' && <TargetsSummary />}
    </StepScreen>
  );
}
