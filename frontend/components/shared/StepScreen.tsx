import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from './Screen';
import { StepHeader, type StepProgress } from './StepHeader';
import { type IllustrationName, illustrations } from '../../constants/illustrations';
import { spacing } from '../../constants/theme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  illustration?: IllustrationName;
  progress?: StepProgress;
  footer?: ReactNode;
  /** Replaces the return to the previous screen. */
  onBack?: () => void;
}>;

/** A Screen that asks one question under a large title. */
export function StepScreen({
  title,
  message,
  illustration,
  progress,
  footer,
  onBack,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      isPlain
      header={<StepHeader progress={progress} onBack={onBack ?? navigation.goBack} />}
      footer={footer}
    >
      <Row style={styles.introduction}>
        <Column isFlexible gap="sm">
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="secondaryText">{message}</Text>}
        </Column>
        {illustration && <Image source={illustrations[illustration]} alt="" style={styles.illustration} />}
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
  illustration: { width: 60, height: 60 },
});
