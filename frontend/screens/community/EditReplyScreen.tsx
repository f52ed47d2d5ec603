import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { ReplyRead } from '../../api/generated';
import { PostingFooter } from '../../components/community/PostingFooter';
import { Screen } from '../../components/shared/Screen';
import { FormTextField } from '../../components/ui/TextField';
import { MAX_POST_LENGTH, useUpdateReplyMutation } from '../../hooks/community/useForum';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';

export function EditReplyScreen({ route }: StaticScreenProps<{ reply: ReplyRead }>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { createTextSchema } = useFieldSchemas();
  const navigation = useNavigation();
  const { id, body } = route.params.reply;
  const schema = object({ body: createTextSchema({ min: 1, max: MAX_POST_LENGTH }) });
  const { control, handleSubmit } = useValidatedForm(schema, { body });
  const { allowExit } = useDiscardGuard(useFormState({ control }).isDirty);
  const mutation = useUpdateReplyMutation(id);
  const submitForm = handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: () => {
        allowExit();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('thread.editReply')}
      isPlain
      footer={<PostingFooter label={t('common:save')} mutation={mutation} onSubmit={submitForm} />}
    >
      <FormTextField control={control} name="body" label={t('thread.reply')} multiline autoFocus />
    </Screen>
  );
}
