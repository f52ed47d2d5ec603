import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuditAction, AuditEntryRead } from '../../api/generated';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const ACTION_APPEARANCES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  create: { icon: 'add', tone: 'success' },
  edit: { icon: 'create-outline', tone: 'neutral' },
  delete: { icon: 'trash-outline', tone: 'danger' },
  publish: { icon: 'eye-outline', tone: 'success' },
  unpublish: { icon: 'eye-off-outline', tone: 'warning' },
  approve: { icon: 'checkmark', tone: 'success' },
  reject: { icon: 'close', tone: 'danger' },
  hide: { icon: 'eye-off-outline', tone: 'warning' },
  restore: { icon: 'arrow-undo-outline', tone: 'success' },
  close: { icon: 'lock-closed-outline', tone: 'warning' },
  suspend: { icon: 'ban-outline', tone: 'danger' },
};

export function AuditEntryCard({ entry }: { entry: AuditEntryRead }): ReactNode {
  const { t } = useTranslation('moderation');
  const { formatDate } = useFormatter();
  const { action, targetType, targetLabel, moderatorName, reason, createdAt } = entry;
  return (
    <Card accessible>
      <Row style={styles.row}>
        <IconTile {...ACTION_APPEARANCES[action]} />
        <Column isFlexible style={styles.text}>
          <Text variant="strong" numberOfLines={3}>
            {targetLabel || t('audit.erased')}
          </Text>
          <Text variant="caption">
            {t(`audit.actions.${action}`, {
              name: moderatorName ?? t('audit.formerModerator'),
              target: t(`audit.targets.${targetType}`),
            })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDate(createdAt, 'medium')} · {formatDate(createdAt, 'time')}
          </Text>
        </Column>
      </Row>
      {reason !== '' && <Notice icon="chatbox-outline" message={reason} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { gap: 2 },
});
