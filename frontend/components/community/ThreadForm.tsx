import { type ReactNode, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { PostingFooter } from './PostingFooter';
import { getErrorCode } from '../../api/errors';
import type { ThreadRead } from '../../api/generated';
import { MAX_POST_LENGTH, THREAD_CATEGORIES, useSaveThreadMutation } from '../../hooks/community/useForum';
import type { ThreadValues } from '../../hooks/community/useThreadDraft';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useImageUpload } from '../../hooks/shared/useImageUpload';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';
import { ImageField } from '../shared/ImageField';
import { Screen } from '../shared/Screen';
import { ChipField } from '../ui/ChipField';
import { RadioChips } from '../ui/RadioChips';
import { FormTextField } from '../ui/TextField';

type Props = {
  title: string;
  submitLabel: string;
  /** The thread to update. Without it, the form creates one. */
  threadId?: string;
  initialValues: ThreadValues;
  notice?: ReactNode;
  /** Stores the values as they change. Without it, leaving an edited form asks first. */
  onChange?: (values: ThreadValues) => void;
  onSaved: (thread: ThreadRead) => void;
};

export function ThreadForm({
  title,
  submitLabel,
  threadId,
  initialValues,
  notice,
  onChange,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation('community');
  const { createTextSchema } = useFieldSchemas();
  const schema = object({
    category: string().oneOf(THREAD_CATEGORIES).required(),
    title: createTextSchema({ min: 5, max: 120 }),
    body: createTextSchema({ min: 0, max: MAX_POST_LENGTH }),
    imageUrl: string().nullable().defined(),
  });
  const { control, handleSubmit, setFocus, setValue, subscribe } = useValidatedForm(schema, initialValues);
  const [category, imageUrl] = useWatch({ control, name: ['category', 'imageUrl'] });
  const { isDirty } = useFormState({ control });
  const { allowExit } = useDiscardGuard(isDirty && !onChange);
  const upload = useImageUpload((image) => setValue('imageUrl', image.url, { shouldDirty: true }));
  const removeImage = (): void => setValue('imageUrl', null, { shouldDirty: true });
  const mutation = useSaveThreadMutation(threadId);
  const submitForm = handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: (thread) => {
        allowExit();
        onSaved(thread);
      },
      onError: (error) => {
        // A draft outlives its upload, which the server deletes after a day.
        if (getErrorCode(error) === 'image_not_found') removeImage();
      },
    }),
  );

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange?.(values) }),
    [onChange, subscribe],
  );

  return (
    <Screen
      title={title}
      isPlain
      footer={
        <PostingFooter
          label={submitLabel}
          mutation={mutation}
          isDisabled={upload.isPending}
          onSubmit={submitForm}
        />
      }
    >
      {notice}
      <ChipField label={t('composer.category')}>
        <RadioChips
          values={THREAD_CATEGORIES}
          selectedValue={category}
          getLabel={(value) => t(`forum.categories.${value}`)}
          onSelect={(value) => setValue('category', value, { shouldDirty: true })}
        />
      </ChipField>
      <FormTextField
        control={control}
        name="title"
        label={t('composer.title')}
        placeholder={t('composer.titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('composer.body')}
        placeholder={t('composer.bodyPlaceholder')}
        hint={onChange && t('composer.draftHint')}
        multiline
      />
      <ImageField upload={upload} imageUrl={imageUrl} onRemove={removeImage} />
    </Screen>
  );
}
