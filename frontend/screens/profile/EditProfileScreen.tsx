import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AllergenGrid } from '../../components/profile/AllergenGrid';
import { BodyFields } from '../../components/profile/BodyFields';
import { ChoiceRow } from '../../components/profile/ChoiceRow';
import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { Screen } from '../../components/shared/Screen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { Card } from '../../components/ui/Card';
import { useUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { useAuthSchemas } from '../../hooks/auth/useAuthSchemas';
import { type BodyProfile, useBodyForm } from '../../hooks/profile/useBodyForm';
import { useGoalCaution } from '../../hooks/profile/useGoalCaution';
import { useProfileActions } from '../../hooks/profile/useProfileActions';
import { useProfileChoices } from '../../hooks/profile/useProfileChoices';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useServerForm } from '../../hooks/shared/useServerForm';
import { playSaveHaptic, showToast } from '../../services/feedback';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const user = useUser();
  const session = useSession();
  const schemas = useAuthSchemas();
  const { saveProfile } = useProfileActions();
  const confirmGoal = useGoalCaution();
  const bodyForm = useBodyForm(user);
  const choicesForm = useProfileChoices(user);

  async function saveChanges(displayName: string, bodyProfile: BodyProfile): Promise<void> {
    const profile = { ...bodyProfile, ...choicesForm.choices };
    if (!(await confirmGoal(profile))) return;
    await session.updateUser(await saveProfile(profile, displayName));
    playSaveHaptic();
    showToast(t('edit.done'));
    navigation.goBack();
  }

  const form = useServerForm({
    schema: object({ displayName: schemas.displayName }),
    defaultValues: { displayName: user.displayName },
    sendValues: ({ displayName }) =>
      bodyForm.submitForm((bodyProfile) => saveChanges(displayName, bodyProfile)),
  });
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard((isDirty || bodyForm.isDirty || choicesForm.isDirty) && !form.isSending);

  return (
    <Screen title={t('edit.title')} footer={<SubmitButton label={t('common:save')} form={form} />}>
      <Card>
        <DisplayNameField control={form.control} name="displayName" returnKeyType="done" />
        <BodyFields form={bodyForm} />
      </Card>
      <Card isList>
        <ChoiceRow name="dietType" form={choicesForm} />
        <ChoiceRow name="activity" form={choicesForm} />
        <ChoiceRow name="goal" form={choicesForm} />
      </Card>
      <Card title={t('fields.allergens')}>
        <AllergenGrid form={choicesForm} />
      </Card>
    </Screen>
  );
}
