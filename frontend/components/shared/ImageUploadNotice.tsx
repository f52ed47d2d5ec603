import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from './ErrorNotice';
import { useServices } from '../../context/ServicesContext';
import type { ImageUpload } from '../../hooks/shared/useImageUpload';
import { Notice } from '../ui/Notice';

type Props = { upload: ImageUpload };

/** Shows the settings hint after a refused permission, or why the upload failed. */
export function ImageUploadNotice({ upload }: Props): ReactNode {
  const { t } = useTranslation(['images', 'common']);
  const { openSettings } = useServices();
  if (upload.deniedSource === null) return <ErrorNotice error={upload.error} onRetry={upload.retryUpload} />;
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      message={t(`denied.${upload.deniedSource}`)}
      action={{ label: t('common:openSettings'), onPress: openSettings }}
    />
  );
}
