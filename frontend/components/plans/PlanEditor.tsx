import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftDays } from './DraftDays';
import { DraftDetails } from './DraftDetails';
import type { PlanRead } from '../../api/generated';
import { usePlanEditor } from '../../hooks/plans/usePlanEditor';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Screen } from '../shared/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';

const TABS = ['details', 'meals'] as const;

type Props = { plan?: PlanRead };

export function PlanEditor({ plan }: Props): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const editor = usePlanEditor(plan);

  const footer = (
    <>
      <ErrorNotice error={editor.error} onRetry={editor.retryWrite} />
      <Row gap="sm">
        <Button
          variant="neutral"
          label={t(plan?.isPublished ? 'editor.unpublish' : 'editor.saveDraft')}
          isDisabled={editor.isPending}
          onPress={() => editor.savePlan({ isPublished: false })}
        />
        <Column isFlexible>
          <Button
            label={t(plan?.isPublished ? 'common:save' : 'editor.publish')}
            isLoading={editor.isPending}
            onPress={() => editor.savePlan({ isPublished: true })}
          />
        </Column>
      </Row>
    </>
  );

  return (
    <Screen
      title={t(plan ? 'editor.editTitle' : 'editor.newTitle')}
      headerAction={
        plan && (
          <IconButton
            icon="trash-outline"
            color="dangerText"
            label={t('editor.delete')}
            onPress={editor.requestDeletion}
          />
        )
      }
      footer={footer}
    >
      <SegmentedControl
        options={TABS.map((tab) => ({ value: tab, label: t(`editor.${tab}`) }))}
        value={editor.tab}
        onChange={editor.setTab}
      />
      {editor.tab === 'details' ? <DraftDetails editor={editor} /> : <DraftDays editor={editor} />}
    </Screen>
  );
}
