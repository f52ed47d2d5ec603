import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorActions } from '../../hooks/learn/useItemEditor';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type Props = PropsWithChildren<{
  title: string;
  editor: EditorActions;
  /** Replaces the Save button. */
  footer?: ReactNode;
}>;

/** The frame of the course, lesson and guide editors. */
export function EditorLayout({ title, editor, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { confirmDeletion, isPending } = editor;
  return (
    <Screen
      title={title}
      headerAction={
        confirmDeletion && (
          <IconButton
            icon="trash-outline"
            color="dangerText"
            label={t('delete')}
            isDisabled={isPending}
            onPress={confirmDeletion}
          />
        )
      }
      footer={
        footer || (
          <>
            <ErrorNotice error={editor.error} onRetry={editor.retryAction} />
            <Button label={t('save')} isLoading={isPending} onPress={editor.submitForm} />
          </>
        )
      }
    >
      <OfflineBanner />
      {children}
    </Screen>
  );
}
