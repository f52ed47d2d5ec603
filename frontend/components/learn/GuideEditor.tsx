import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryField, SwitchField } from './EditorFields';
import { EditorLayout } from './EditorLayout';
import { MarkdownText } from './MarkdownText';
import { getErrorResponse } from '../../api/errors';
import type { EditableGuide } from '../../api/generated';
import { useGuideEditor } from '../../hooks/learn/useCatalogueEditors';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';

const MODES = ['write', 'preview'] as const;

type Props = { title: string; guide?: EditableGuide };

export function GuideEditor({ title, guide }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const { control, ...editor } = useGuideEditor(guide);
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const body = useWatch({ control, name: 'body' });
  const { errors } = useFormState({ control, name: 'body' });
  const refusal = getErrorResponse(editor.error);

  return (
    <EditorLayout title={title} editor={editor}>
      <FormTextField control={control} name="title" label={t('editor.title')} />
      <FormTextField control={control} name="summary" label={t('editor.summary')} multiline />
      <CategoryField control={control} name="category" />
      <Card isList>
        <SwitchField
          control={control}
          name="isPublished"
          title={t('editor.published')}
          subtitle={t('editor.publishedHint')}
        />
      </Card>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'write' ? (
        <FormTextField
          control={control}
          name="body"
          label={t('editor.body')}
          hint={t('editor.bodyHint')}
          multiline
          style={styles.body}
        />
      ) : (
        <Card>
          <MarkdownText markdown={body.trim() || t('editor.emptyPreview')} />
          <FieldError message={errors.body?.message} />
        </Card>
      )}
      {refusal?.code === 'broken_link' && (
        <FieldError message={t('editor.brokenLinks', { links: refusal.fields?.body })} />
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({ body: { height: 260 } });
