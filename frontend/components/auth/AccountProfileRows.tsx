import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function AccountProfileRows(): ReactNode {
  const { t } = useTranslation('auth');
  const { hasPassword } = useUser();
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <>
      {hasPassword && (
        <ListRow
          leading={<IconTile icon="key-outline" tone="neutral" />}
          title={t('changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <ListRow
        leading={<IconTile icon="log-out-outline" tone="neutral" />}
        title={t('signOut.action')}
        onPress={signOut}
      />
      <ListRow
        isDestructive
        leading={<IconTile icon="trash-outline" tone="danger" />}
        title={t('deleteAccount.open')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
