import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from './ErrorNotice';
import { OfflineBanner } from './OfflineBanner';
import { useIsOnline } from '../../context/connectivity';
import { REPORT_REASONS, type ReportTarget, useCreateReportMutation } from '../../hooks/community/useReports';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const MAX_DETAILS_LENGTH = 500;

type Props = ReportTarget & { onClose: () => void };

function ReportForm({ onClose, ...target }: Props): ReactNode {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const mutation = useCreateReportMutation();
  const [reason, setReason] = useState('');
  const [details, setDetails] = useState('');

  function submitReport(): void {
    mutation.mutate({ ...target, reason, details }, { onSuccess: onClose });
  }

  return (
    <>
      <Text color="secondaryText">{t('report.message')}</Text>
      <Column role="radiogroup">
        {REPORT_REASONS.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === reason}
            onPress={() => setReason(value)}
          >
            <Row>
              {value === reason ? (
                <Icon name="checkmark-circle" size={24} color="link" />
              ) : (
                <Icon name="ellipse-outline" size={24} />
              )}
              <Column isFlexible>
                <Text variant="strong">{t(`report.reasons.${value}`)}</Text>
              </Column>
            </Row>
          </Touchable>
        ))}
      </Column>
      <TextField
        label={t('report.details')}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
        returnKeyType="done"
      />
      <OfflineBanner />
      <ErrorNotice error={mutation.error} onRetry={submitReport} />
      <Button
        label={t('report.submit')}
        isDisabled={reason === '' || !isOnline}
        isLoading={mutation.isPending}
        onPress={submitReport}
      />
    </>
  );
}

export function ReportSheet(props: Props): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Sheet title={t('report.title')} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}
