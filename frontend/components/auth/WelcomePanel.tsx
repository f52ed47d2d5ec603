import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GoogleButton } from './GoogleButton';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function WelcomePanel(): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Text variant="title" role="heading" align="center">
        {t('welcome.title')}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {t('welcome.message')}
      </Text>
      <Button label={t('welcome.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <GoogleButton />
      <Button variant="plain" label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: spacing.lg,
    paddingHorizontal: 20,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.gap },
}));
