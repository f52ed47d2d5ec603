import noop from 'lodash/noop';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { SuspendSheet } from './SuspendSheet';
import type { MemberRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { type Confirmation, useConfirmation } from '../../context/ConfirmationContext';
import { useBlockMemberMutation } from '../../hooks/community/useBlocks';
import { type PostType, useDeletePostMutation } from '../../hooks/community/useForum';
import { usePostVisibilityMutation } from '../../hooks/community/useReports';
import { ReportSheet } from '../shared/ReportSheet';

type Props = {
  postType: PostType;
  post: { id: string; author: MemberRead; hidden: boolean };
  onEdit?: () => void;
  /** Called after the member has deleted the post or blocked its author. */
  onRemoved?: () => void;
  onClose: () => void;
};

/** What the author, another member or a moderator can do with a thread, reply or message. */
export function PostActionsSheet({ postType, post, onEdit, onRemoved, onClose }: Props): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const user = useUser();
  const requestConfirmation = useConfirmation();
  const [step, setStep] = useState<'menu' | 'report' | 'suspend'>('menu');
  const target = { targetType: postType, targetId: post.id };
  const deleteMutation = useDeletePostMutation(postType);
  const blockMutation = useBlockMemberMutation();
  const visibilityMutation = usePostVisibilityMutation(target);
  const name = post.author.displayName;

  async function confirmRemoval(
    confirmation: Confirmation,
    sendRequest: () => Promise<unknown>,
  ): Promise<void> {
    onClose();
    // The mutation shows its own error.
    if (await requestConfirmation({ ...confirmation, isDestructive: true }))
      await sendRequest().then(() => onRemoved?.(), noop);
  }

  const editAction: SheetAction = {
    label: t('common:edit'),
    icon: 'create-outline',
    onPress: () => {
      onClose();
      onEdit?.();
    },
  };
  const deleteAction: SheetAction = {
    label: t('common:delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      confirmRemoval(
        { title: t('post.deleteTitle'), message: t('post.deleteMessage'), confirmLabel: t('common:delete') },
        () => deleteMutation.mutateAsync(post.id),
      ),
  };
  const memberActions: SheetAction[] = [
    { label: t('post.report'), icon: 'flag-outline', onPress: () => setStep('report') },
    {
      label: t('blocks.block', { name }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () =>
        confirmRemoval(
          {
            title: t('blocks.confirmTitle', { name }),
            message: t('blocks.confirmMessage'),
            confirmLabel: t('blocks.confirm'),
          },
          () => blockMutation.mutateAsync(post.author),
        ),
    },
  ];
  const moderatorActions: SheetAction[] = [
    {
      label: t(post.hidden ? 'moderation.restore' : 'moderation.hide'),
      icon: post.hidden ? 'eye-outline' : 'eye-off-outline',
      onPress: () => {
        onClose();
        visibilityMutation.mutate({ hidden: !post.hidden });
      },
    },
    {
      label: t('suspensions.suspend', { name }),
      icon: 'hourglass-outline',
      onPress: () => setStep('suspend'),
    },
  ];

  function listActions(): SheetAction[] {
    if (post.author.id === user.id) return onEdit ? [editAction, deleteAction] : [deleteAction];
    return user.role === 'moderator' ? [...moderatorActions, ...memberActions] : memberActions;
  }

  if (step === 'report') return <ReportSheet {...target} onClose={onClose} />;
  if (step === 'suspend') return <SuspendSheet member={post.author} onClose={onClose} />;
  return <ActionSheet title={t('post.actionsTitle')} actions={listActions()} onClose={onClose} />;
}
