import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRejection } from '../../api/errors';
import { ConversationLayout } from '../../components/community/ConversationLayout';
import { ReplyComposer } from '../../components/community/ReplyComposer';
import { ThreadConversation } from '../../components/community/ThreadConversation';
import { UnavailableState } from '../../components/community/UnavailableState';
import { PlaceholderScreen } from '../../components/shared/PlaceholderScreen';
import { Screen } from '../../components/shared/Screen';
import { useThreadQuery } from '../../hooks/community/useForum';

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactNode {
  const { t } = useTranslation('community');
  const query = useThreadQuery(route.params.threadId);
  const thread = query.data;
  const title = t('thread.title');

  // A refetch that is refused leaves the earlier data in the query.
  if (isRejection(query.error)) {
    return (
      <Screen title={title}>
        <UnavailableState title={t('thread.unavailableTitle')} message={t('thread.unavailableMessage')} />
      </Screen>
    );
  }
  if (!thread) return <PlaceholderScreen title={title} query={query} />;
  const acceptsReplies = thread.author !== null && !thread.hidden;
  return (
    <ConversationLayout title={title} composer={acceptsReplies && <ReplyComposer threadId={thread.id} />}>
      <ThreadConversation thread={thread} />
    </ConversationLayout>
  );
}
