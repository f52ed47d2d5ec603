import type { ReactNode } from 'react';

import { PostingNotice } from './PostingNotice';
import { useCanPost } from '../../hooks/community/useSuspensions';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';

type Props = {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
  isDisabled?: boolean;
  onSubmit: () => void;
};

/** The main button of a form that publishes to other members, with the reason why it failed or is disabled. */
export function PostingFooter({ label, mutation, isDisabled, onSubmit }: Props): ReactNode {
  const canPost = useCanPost();
  return (
    <>
      {canPost ? <ErrorNotice error={mutation.error} onRetry={onSubmit} /> : <PostingNotice />}
      <Button
        label={label}
        isDisabled={isDisabled || !canPost}
        isLoading={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );
}
