import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseRead } from '../../api/generated';
import { useIsOnline } from '../../context/connectivity';
import { usePostVisibilityMutation } from '../../hooks/community/useReports';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

export function CaseDecisionButtons({
  moderationCase: { target, targetType },
}: {
  moderationCase: CaseRead;
}): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mutation = usePostVisibilityMutation({ targetType, targetId: target.id });
  const decisions = [
    {
      hidden: false,
      variant: 'tinted',
      label: t(target.hidden ? 'moderation.restore' : 'moderation.keepVisible'),
    },
    {
      hidden: true,
      variant: 'destructive',
      label: t(target.hidden ? 'moderation.keepHidden' : 'moderation.hide'),
    },
  ] as const;
  return (
    <>
      <OfflineBanner />
      <Row>
        {decisions.map(({ hidden, variant, label }) => (
          <Column key={variant} isFlexible>
            <Button
              variant={variant}
              label={label}
              isDisabled={!isOnline || mutation.isPending}
              onPress={() => mutation.mutate({ hidden }, { onSuccess: () => navigation.goBack() })}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}
