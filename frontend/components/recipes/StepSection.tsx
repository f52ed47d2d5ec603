import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { steps: string[]; onStartCooking: () => void };

export function StepSection({ steps, onStartCooking }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const styles = useStyles();
  return (
    <Column gap="gap">
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="heading" role="heading">
          {t('steps')}
        </Text>
        <Button isCompact variant="tinted" icon="play" label={t('cooking.start')} onPress={onStartCooking} />
      </Row>
      {steps.map((step, index) => (
        <Row key={index} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="onTint">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { alignItems: 'flex-start' },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  text: { flex: 1, paddingTop: 2 },
}));
