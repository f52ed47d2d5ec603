import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';

type Props = PropsWithChildren<{
  /** Shows the standard header, with a back button. */
  title?: string;
  headerAction?: ReactNode;
  /** Content that stays above the scrolling area. */
  header?: ReactNode;
  /** The main button. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for children that scroll themselves. They get no padding. */
  isScrollable?: boolean;
  /** Uses the card colour as the background, for forms and pages without cards. */
  isPlain?: boolean;
  onRefresh?: () => Promise<unknown>;
}>;

/** The frame of every screen that is not a tab. */
export function Screen({
  title,
  headerAction,
  header,
  footer,
  isScrollable = true,
  isPlain,
  onRefresh,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, isPlain && styles.plain]}>
      {title !== undefined && <ScreenHeader title={title} action={headerAction} />}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.gap }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  plain: { backgroundColor: colors.card },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.card,
  },
}));
