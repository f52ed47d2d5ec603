import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { normalizeBarcode } from '../../domain/barcodes';
import { useCameraPermission } from '../../hooks/foods/useCameraPermission';
import { EmptyState } from '../shared/EmptyState';
import { Text } from '../ui/Text';

type Props = { onBarcode: (barcode: string) => void };

export function Viewfinder({ onBarcode }: Props): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const styles = useStyles();
  const { barcodeScanner, openSettings } = useServices();
  const isCameraAllowed = useCameraPermission();

  function handleScan(text: string): void {
    // A misread fails its check digit, and the camera goes on scanning.
    const barcode = normalizeBarcode(text);
    if (barcode !== null) onBarcode(barcode);
  }

  if (isCameraAllowed === false) {
    return (
      <EmptyState
        illustration="camera"
        title={t('barcode.deniedTitle')}
        message={t('barcode.deniedMessage')}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {isCameraAllowed && <barcodeScanner.CameraPreview onScan={handleScan} />}
      <View style={styles.frame} />
      <Text variant="label" color="onPrimary" align="center" style={styles.instruction}>
        {t('barcode.instruction')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  frame: {
    width: '76%',
    aspectRatio: 1.7,
    borderWidth: 3,
    borderRadius: radii.button,
    borderColor: colors.onPrimaryAccent,
    pointerEvents: 'none',
  },
  instruction: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.page,
    backgroundColor: colors.scrim,
  },
}));
