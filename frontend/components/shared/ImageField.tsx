import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ImageSourceSheet } from './ImageSourceSheet';
import { ImageUploadNotice } from './ImageUploadNotice';
import { ServerImage } from './ServerImage';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { ImageUpload } from '../../hooks/shared/useImageUpload';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { upload: ImageUpload; imageUrl: string | null; onRemove: () => void; hint?: string };

/** The optional photo of a form. */
export function ImageField({ upload, imageUrl, onRemove, hint }: Props): ReactNode {
  const { t } = useTranslation('images');
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Column gap="sm">
      {imageUrl !== null && !upload.isPending ? (
        <View>
          <ServerImage path={imageUrl} alt={t('preview')} style={styles.photo} />
          <Row gap="xs" style={styles.actions}>
            <IconButton
              icon="camera-outline"
              variant="raised"
              label={t('change')}
              onPress={() => setIsSheetOpen(true)}
            />
            <IconButton icon="trash-outline" variant="raised" label={t('remove')} onPress={onRemove} />
          </Row>
        </View>
      ) : (
        <Touchable
          aria-label={t('add')}
          aria-busy={upload.isPending}
          disabled={upload.isPending}
          onPress={() => setIsSheetOpen(true)}
          style={styles.placeholder}
        >
          {upload.isPending ? (
            <ActivityIndicator color={colors.link} />
          ) : (
            <Icon name="camera-outline" size={26} color="link" />
          )}
          <Text variant="strong" color="link">
            {upload.isPending ? t('uploading') : t('add')}
          </Text>
          {hint !== undefined && (
            <Text variant="caption" color="onTrack" align="center">
              {hint}
            </Text>
          )}
        </Touchable>
      )}
      <ImageUploadNotice upload={upload} />
      {isSheetOpen && <ImageSourceSheet onSelect={upload.addImage} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.button },
  actions: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  placeholder: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.page,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.softTint,
  },
}));
