import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateOrderQuestion } from '../../components/dataTransfer/DateOrderQuestion';
import { ImportIntroduction } from '../../components/dataTransfer/ImportIntroduction';
import { ImportPreview } from '../../components/dataTransfer/ImportPreview';
import { ImportProgress } from '../../components/dataTransfer/ImportProgress';
import { SkippedRows } from '../../components/dataTransfer/SkippedRows';
import { EmptyState } from '../../components/shared/EmptyState';
import { ErrorNotice } from '../../components/shared/ErrorNotice';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { useImportFlow } from '../../hooks/dataTransfer/useImport';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation(['dataTransfer', 'common']);
  const navigation = useNavigation();
  const { step, pickFile, selectDateOrder, confirmImport, retryRequest } = useImportFlow();

  function renderFooter(): ReactNode {
    if (step.name === 'sending') return null;
    if (step.name === 'finished') return <Button label={t('common:done')} onPress={navigation.goBack} />;
    if (step.name === 'preview' && step.summary.newCount > 0) {
      return <Button label={t('import.confirm', { count: step.summary.newCount })} onPress={confirmImport} />;
    }
    return (
      <Button
        label={step.name === 'start' ? t('import.chooseFile') : t('import.chooseAnotherFile')}
        onPress={pickFile}
      />
    );
  }

  return (
    <Screen title={t('import.title')} footer={renderFooter()}>
      <OfflineBanner />
      {step.name === 'start' && <ErrorNotice error={step.error} onRetry={retryRequest} />}
      {step.name === 'start' && <ImportIntroduction />}
      {step.name === 'sending' && <ImportProgress {...step} />}
      {step.name === 'dateOrder' && (
        <DateOrderQuestion exampleDate={step.exampleDate} onSelect={selectDateOrder} />
      )}
      {step.name === 'preview' && <ImportPreview {...step} />}
      {step.name === 'finished' && (
        <EmptyState
          illustration="partyPopper"
          title={t('import.finished', { count: step.summary.newCount })}
          message={t('import.finishedMessage')}
        />
      )}
      {'summary' in step && <SkippedRows summary={step.summary} />}
    </Screen>
  );
}
