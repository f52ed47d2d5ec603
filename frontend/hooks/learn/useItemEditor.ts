import { useNavigation } from '@react-navigation/native';
import { skipToken, useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useState } from 'react';
import { type Control, type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { LEARN_QUERY_KEY } from './useLearnContent';
import { useConfirmation } from '../../context/ConfirmationContext';
import { playSaveHaptic, showToast } from '../../services/feedback';
import { useDiscardGuard } from '../shared/useDiscardGuard';

export const TITLE_BOUNDS = { min: 3, max: 80 };

export type EditorActions = {
  submitForm: () => void;
  /** Undefined for an item that is not stored yet. */
  confirmDeletion?: () => void;
  retryAction: () => void;
  isPending: boolean;
  error: Error | null;
};

export type ItemEditor<Values extends FieldValues> = EditorActions & {
  control: Control<Values, unknown, Values>;
};

type Options<Values extends FieldValues> = {
  item?: { id: string; title: string };
  form: UseFormReturn<Values, unknown, Values>;
  /** A change that the form does not hold. */
  hasOtherChanges?: boolean;
  deletionMessage: string;
  saveItem: (id: string, values: Values) => Promise<unknown>;
  deleteItem: (id: string) => Promise<unknown>;
  /** Replaces going back after a new item is saved. */
  onCreated?: (id: string) => void;
};

/** Loads the item that an editor opens. It is never cached, so that the form starts from the stored values. */
export function useEditableItem<Item>(
  id: string | undefined,
  fetchItem: (id: string) => Promise<{ data: Item }>,
): UseQueryResult<Item> {
  return useQuery({
    queryKey: ['editableLearnItem', id],
    queryFn: id === undefined ? skipToken : async () => (await fetchItem(id)).data,
    gcTime: 0,
  });
}

/** What the course, lesson and guide editors share: saving, deleting and the discard guard. */
export function useItemEditor<Values extends FieldValues>(options: Options<Values>): ItemEditor<Values> {
  const { item, form, hasOtherChanges = false, deletionMessage, saveItem, deleteItem, onCreated } = options;
  const { t } = useTranslation(['learn', 'common']);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { isDirty } = useFormState({ control: form.control });
  const { allowExit } = useDiscardGuard(isDirty || hasOtherChanges);
  // A new item keeps its id across retries, so a lost response cannot create it twice.
  const [id] = useState(() => item?.id ?? createUuid());

  function invalidateContent(): void {
    void queryClient.invalidateQueries({ queryKey: [LEARN_QUERY_KEY] });
  }

  function closeEditor(): void {
    allowExit();
    if (navigation.isFocused()) navigation.goBack();
  }

  const deletion = useMutation({
    mutationFn: () => deleteItem(id),
    onSuccess: closeEditor,
    onSettled: invalidateContent,
  });
  const saving = useMutation({
    mutationFn: (values: Values) => saveItem(id, values),
    onMutate: () => deletion.reset(),
    onSuccess: () => {
      playSaveHaptic();
      showToast(t('common:saved'));
      if (!item && onCreated) onCreated(id);
      else closeEditor();
    },
    onSettled: invalidateContent,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle', { title: item?.title }),
      message: deletionMessage,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const submitForm = form.handleSubmit((values) => saving.mutate(values));
  return {
    control: form.control,
    submitForm,
    confirmDeletion: item && confirmDeletion,
    retryAction: deletion.isError ? deletion.mutate : submitForm,
    isPending: saving.isPending || deletion.isPending,
    error: deletion.error ?? (isCancel(saving.error) ? null : saving.error),
  };
}
