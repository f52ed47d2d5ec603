import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThreadRead } from '../../api/generated';
import { ThreadForm } from '../../components/community/ThreadForm';

export function EditThreadScreen({ route }: StaticScreenProps<{ thread: ThreadRead }>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const { id, category, title, body, imageUrl } = route.params.thread;
  return (
    <ThreadForm
      title={t('composer.editTitle')}
      submitLabel={t('common:save')}
      threadId={id}
      initialValues={{ category, title, body, imageUrl }}
      onSaved={() => navigation.goBack()}
    />
  );
}
