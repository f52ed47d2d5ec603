import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { EmptyState } from '../shared/EmptyState';
import { Column } from '../ui/Layout';

type Props = { title: string; message?: string };

/** Stands for a thread or channel that the member may no longer read. */
export function UnavailableState(props: Props): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Column isFlexible style={styles.container}>
      <EmptyState
        illustration="shield"
        {...props}
        action={{ label: t('goBack'), onPress: navigation.goBack }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', padding: spacing.page },
});
