import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { title: string; action?: ReactNode };

export function ScreenHeader({ title, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="xs"
      style={[styles.header, { paddingTop: insets.top + spacing.xs, backgroundColor: colors.card }]}
    >
      <IconButton icon="chevron-back" label={t('back')} size={42} onPress={navigation.goBack} />
      <Text variant="heading" role="heading" align="center" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Row justify="flex-end" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
  action: { gap: 0, minWidth: MIN_TOUCH_SIZE },
});
