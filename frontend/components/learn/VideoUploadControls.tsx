import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatVideoTime } from '../../domain/transcript';
import { BYTES_PER_MEGABYTE, MAX_VIDEO_MEGABYTES, type VideoUpload } from '../../hooks/learn/useVideoUpload';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

type PickerProps = { upload: VideoUpload; storedSeconds: number };

export function VideoPickerCard({ upload, storedSeconds }: PickerProps): ReactNode {
  const { t } = useTranslation('learn');
  const { formatNumber } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { file, pickErrorCode } = upload;
  const hasVideo = file !== null || storedSeconds > 0;

  function describeVideo(): { title: string; subtitle: string } {
    if (file) {
      const megabytes = formatNumber(Math.max(0.1, file.size / BYTES_PER_MEGABYTE), 1);
      return { title: file.name, subtitle: t('video.picked', { megabytes }) };
    }
    return {
      title: hasVideo ? t('video.stored', { duration: formatVideoTime(storedSeconds) }) : t('video.none'),
      subtitle: t('video.limits', { megabytes: MAX_VIDEO_MEGABYTES }),
    };
  }

  return (
    <Card>
      <ListRow
        {...describeVideo()}
        leading={<IconTile icon="videocam-outline" tone={hasVideo ? 'success' : 'neutral'} />}
      />
      {pickErrorCode !== null && <FieldError message={getErrorMessage(pickErrorCode)} />}
      <Button
        variant="tinted"
        label={hasVideo ? t('video.replace') : t('video.choose')}
        isLoading={upload.isPicking}
        isDisabled={upload.progress !== null}
        onPress={upload.pickVideo}
      />
    </Card>
  );
}

type ProgressProps = { progress: number; onCancel: () => void };

export function UploadProgress({ progress, onCancel }: ProgressProps): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  // A phone that locks its screen suspends the transfer.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label =
    progress < 1 ? t('video.uploading', { percent: Math.floor(100 * progress) }) : t('video.checking');
  return (
    <Row>
      <Column isFlexible gap="sm" accessible role="progressbar" aria-label={label}>
        <Text variant="strong">{label}</Text>
        <ProgressBar progress={progress} />
      </Column>
      <Button variant="neutral" label={t('common:cancel')} isDisabled={progress >= 1} onPress={onCancel} />
    </Row>
  );
}
