import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IllustrationName, illustrations } from '../../constants/illustrations';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

type Props = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ illustration, title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Image source={illustrations[illustration]} alt="" style={styles.image} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.lg,
  },
  circle: {
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.softTint,
  },
  image: { width: 64, height: 64 },
  action: { marginTop: spacing.sm, minWidth: 160 },
}));
