import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export type StepProgress = { stepIndex: number; stepCount: number };

type Props = { progress?: StepProgress; onBack: () => void };

/** A back button, and one bar for each step of a flow. */
export function StepHeader({ progress, onBack }: Props): ReactNode {
  const { t } = useTranslation(['common', 'onboarding']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton icon="chevron-back" label={t('back')} size={42} onPress={onBack} />
      {progress && (
        <>
          {Array.from({ length: progress.stepCount }, (_, index) => (
            <View key={index} style={[styles.bar, index <= progress.stepIndex && styles.filled]} />
          ))}
          <Text variant="caption" color="secondaryText" style={styles.count}>
            {t('onboarding:progress', { step: progress.stepIndex + 1, total: progress.stepCount })}
          </Text>
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingLeft: spacing.xs, paddingRight: spacing.page },
  bar: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
  count: { marginLeft: spacing.sm },
}));
