import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Screen } from '../shared/Screen';
import { Column } from '../ui/Layout';

type Props = PropsWithChildren<{ title: string; headerAction?: ReactNode; composer: ReactNode }>;

/** A Screen whose list shrinks for the keyboard, so that its last rows stay visible above the composer. */
export function ConversationLayout({ composer, children, ...screenProps }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.body}>
      <Screen {...screenProps} isScrollable={false} isPlain={Boolean(composer)}>
        <View style={styles.body}>{children}</View>
        {composer && (
          <Column gap="sm" style={styles.composer}>
            {composer}
          </Column>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, backgroundColor: colors.background },
  composer: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
}));
