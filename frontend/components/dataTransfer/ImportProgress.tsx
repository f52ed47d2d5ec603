import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/Progress';

type Props = { fileName: string; isPreview: boolean; uploadProgress: number };

export function ImportProgress({ fileName, isPreview, uploadProgress }: Props): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const { colors } = useTheme();
  const serverStatus = isPreview ? t('import.reading') : t('import.saving');
  const status =
    uploadProgress < 1 ? t('import.sending', { percent: Math.round(uploadProgress * 100) }) : serverStatus;
  return (
    <Card aria-live="polite">
      <ListRow
        title={fileName}
        subtitle={status}
        leading={<IconTile icon="document-text-outline" />}
        trailing={<ActivityIndicator color={colors.accent} />}
      />
      <ProgressBar progress={uploadProgress} />
    </Card>
  );
}
