import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergenGrid } from '../../components/profile/AllergenGrid';
import { BodyFields } from '../../components/profile/BodyFields';
import { ChoiceRow } from '../../components/profile/ChoiceRow';
import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { Screen } from '../../components/shared/Screen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { Card } from '../../components/ui/Card';
import { useEditProfileForm } from '../../hooks/profile/useEditProfileForm';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const form = useEditProfileForm();
  return (
    <Screen title={t('edit.title')} footer={<SubmitButton label={t('common:save')} form={form} />}>
      <Card>
        <DisplayNameField control={form.nameControl} name="displayName" returnKeyType="done" />
        <BodyFields form={form.bodyForm} />
      </Card>
      <Card isList>
        <ChoiceRow name="dietType" form={form.choicesForm} />
        <ChoiceRow name="activity" form={form.choicesForm} />
        <ChoiceRow name="goal" form={form.choicesForm} />
      </Card>
      <Card title={t('fields.allergens')}>
        <AllergenGrid form={form.choicesForm} />
      </Card>
    </Screen>
  );
}
