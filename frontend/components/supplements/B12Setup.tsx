import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

type Props = { onDone: () => void };

/** The content and buttons of onboarding's B12 step. */
export function B12Setup({ onDone }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  return <Button label={t('setup.skip')} variant="plain" onPress={onDone} />;
}
