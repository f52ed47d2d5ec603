import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ComposerBar } from './ComposerBar';
import { PostingNotice } from './PostingNotice';
import { MAX_POST_LENGTH, useCreateReplyMutation } from '../../hooks/community/useForum';
import { useCanPost } from '../../hooks/community/useSuspensions';
import { ErrorNotice } from '../shared/ErrorNotice';

export function ReplyComposer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation('community');
  const canPost = useCanPost();
  const mutation = useCreateReplyMutation(threadId);
  const [body, setBody] = useState('');

  function sendReply(): void {
    // Text that was typed during the request stays in the field.
    mutation.mutate({ body }, { onSuccess: () => setBody((currentBody) => currentBody.replace(body, '')) });
  }

  return (
    <>
      {canPost ? <ErrorNotice error={mutation.error} onRetry={sendReply} /> : <PostingNotice />}
      <ComposerBar
        placeholder={t('thread.replyPlaceholder')}
        value={body}
        maxLength={MAX_POST_LENGTH}
        canSend={canPost && !mutation.isPending}
        onChangeText={setBody}
        onSend={sendReply}
      />
    </>
  );
}
