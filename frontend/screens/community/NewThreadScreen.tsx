import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThreadCategory } from '../../api/generated';
import { ThreadForm } from '../../components/community/ThreadForm';
import { Screen } from '../../components/shared/Screen';
import { Notice } from '../../components/ui/Notice';
import { useThreadDraft } from '../../hooks/community/useThreadDraft';

export function NewThreadScreen({ route }: StaticScreenProps<{ category?: ThreadCategory }>): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { initialDraft, saveDraft, discardDraft } = useThreadDraft();
  if (initialDraft === undefined) return <Screen title={t('forum.newPost')} isPlain />;

  return (
    <ThreadForm
      key={initialDraft ? 'draft' : 'blank'}
      title={t('forum.newPost')}
      submitLabel={t('composer.publish')}
      initialValues={
        initialDraft ?? {
          category: route.params.category ?? 'questions',
          title: '',
          body: '',
          imageUrl: null,
        }
      }
      notice={
        initialDraft && (
          <Notice
            tone="success"
            icon="document-text-outline"
            message={t('composer.draftRestored')}
            action={{ label: t('composer.discardDraft'), onPress: discardDraft }}
          />
        )
      }
      onChange={saveDraft}
      onSaved={(thread) => {
        discardDraft();
        navigation.dispatch(StackActions.replace('Thread', { threadId: thread.id }));
      }}
    />
  );
}
