import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SupplementRead } from '../../api/generated';
import { Screen } from '../../components/shared/Screen';
import { MissingAmountError } from '../../components/supplements/MissingAmountError';
import { SupplementFields } from '../../components/supplements/SupplementFields';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { type SupplementFormSubject, useSupplementForm } from '../../hooks/supplements/useSupplementForm';
import { useSupplementActions } from '../../hooks/supplements/useSupplements';

type Props = StaticScreenProps<SupplementFormSubject>;

export function SupplementEditorScreen({ route }: Props): ReactNode {
  const { kind, supplement } = route.params;
  const { t } = useTranslation(['supplements', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const runWrite = useSingleFlight();
  const { deleteSupplement } = useSupplementActions();
  const { form, submitForm } = useSupplementForm(route.params);
  const { allowExit } = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function closeEditor(): void {
    allowExit();
    navigation.goBack();
  }

  async function confirmDeletion(savedSupplement: SupplementRead): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle', { name: savedSupplement.name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSupplement(savedSupplement);
    closeEditor();
  }

  return (
    <Screen
      isPlain
      title={supplement ? t('editor.editTitle') : t('editor.newTitle')}
      headerAction={
        supplement && (
          <IconButton
            icon="trash-outline"
            color="dangerText"
            label={t('editor.delete')}
            onPress={() => runWrite(() => confirmDeletion(supplement))}
          />
        )
      }
      footer={
        <>
          <MissingAmountError control={form.control} />
          <Button label={t('common:save')} onPress={() => submitForm(closeEditor)} />
        </>
      }
    >
      <SupplementFields control={form.control} kind={kind} />
    </Screen>
  );
}
