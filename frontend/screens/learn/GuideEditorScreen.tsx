import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideEditor } from '../../components/learn/GuideEditor';
import { PlaceholderScreen } from '../../components/shared/PlaceholderScreen';
import { useEditableGuide } from '../../hooks/learn/useCatalogueEditors';

/** Without `guideId` it creates a guide. */
export function GuideEditorScreen({ route }: StaticScreenProps<{ guideId?: string }>): ReactNode {
  const { guideId } = route.params;
  const { t } = useTranslation('learn');
  const query = useEditableGuide(guideId);
  const title = guideId ? t('editor.editGuide') : t('editor.newGuide');
  if (guideId && !query.data) return <PlaceholderScreen title={title} query={query} />;
  return <GuideEditor title={title} guide={query.data} />;
}
