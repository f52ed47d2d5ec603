import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwitchField } from './EditorFields';
import { EditorLayout } from './EditorLayout';
import { UploadProgress, VideoPickerCard } from './VideoUploadControls';
import type { EditableLesson } from '../../api/generated';
import { useLessonEditor } from '../../hooks/learn/useLessonEditor';
import { useVideoUpload } from '../../hooks/learn/useVideoUpload';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/TextField';

type Props = { title: string; courseId: string; lesson?: EditableLesson };

export function LessonEditor({ title, courseId, lesson }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const upload = useVideoUpload();
  const { control, ...editor } = useLessonEditor(courseId, lesson, upload);
  return (
    <EditorLayout
      title={title}
      editor={editor}
      footer={
        upload.progress !== null && (
          <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
        )
      }
    >
      <FormTextField control={control} name="title" label={t('editor.title')} />
      <VideoPickerCard upload={upload} storedSeconds={lesson?.seconds ?? 0} />
      <Card isList>
        <SwitchField
          control={control}
          name="isPublished"
          title={t('editor.published')}
          subtitle={t('editor.lessonPublishedHint')}
        />
      </Card>
      <FormTextField
        control={control}
        name="transcript"
        label={t('transcript')}
        hint={t('editor.transcriptHint')}
        multiline
        style={styles.transcript}
      />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({ transcript: { height: 200 } });
