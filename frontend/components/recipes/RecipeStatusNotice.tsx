import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSubmission } from '../../api/generated';
import { Notice } from '../ui/Notice';

export const statusAppearances = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  approved: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** Says why other members cannot see `recipe`. */
export function RecipeStatusNotice({ recipe }: { recipe: RecipeSubmission }): ReactNode {
  const { t } = useTranslation('recipes');
  const { origin, status, rejectReason } = recipe;
  if (status === 'approved') return null;
  const message = t(`statusNotices.${origin === 'library' ? 'unpublished' : status}`, {
    reason: rejectReason,
  });
  return <Notice {...statusAppearances[status]} message={message} />;
}
