import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';

/** Tells an input about the sheet around it, which must follow its keyboard. Null outside a sheet. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel={t('close')}
      accessibilityHint=""
    />
  );
}

/** Keeps VoiceOver off the screen behind the sheet. iOS hides only the siblings of a modal view. */
function ModalContainer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

type Props = PropsWithChildren<{
  title: string;
  /** Leaves the title to screen readers, for content that has its own heading. */
  isTitleHidden?: boolean;
  /** Called when the user dismisses the sheet. The parent then unmounts it. */
  onClose: () => void;
}>;

/** A bottom sheet that is open while it is mounted. Its children render outside the screen's own contexts. */
export function Sheet({ title, isTitleHidden, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { subscribeToBackButton } = useServices();
  const sheetRef = useRef<BottomSheetModal>(null);
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    hideMessage();
    sheetRef.current?.present();
    return subscribeToBackButton(() => sheetRef.current?.dismiss());
  }, [subscribeToBackButton]);

  function handleDismiss(): void {
    // This also fires after an unmount, when `onClose` could close the parent's next sheet.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.lg}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={() => setHasOpened(true)}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
        >
          {!isTitleHidden && (
            <Text variant="heading" role="heading">
              {title}
            </Text>
          )}
          <SheetStateContext value={hasOpened ? 'open' : 'opening'}>{children}</SheetStateContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  handle: { width: 38, backgroundColor: colors.border },
  content: { gap: spacing.gap, paddingHorizontal: 20, paddingTop: spacing.xs },
}));
