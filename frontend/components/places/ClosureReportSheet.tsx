import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/venues';
import { useReportClosureMutation } from '../../hooks/places/useVenueSuggestions';
import { showToast } from '../../services/feedback';
import { SubmitButton } from '../shared/SubmitButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

type Props = { venueId: string; onClose: () => void };

function ClosureReportForm({ venueId, onClose }: Props): ReactNode {
  const { t } = useTranslation('places');
  const mutation = useReportClosureMutation(venueId);
  const [note, setNote] = useState('');

  function sendReport(): void {
    mutation.mutate(note, {
      onSuccess: () => {
        showToast(t('suggest.sent'));
        onClose();
      },
    });
  }

  return (
    <>
      <Text color="secondaryText">{t('closure.reportMessage')}</Text>
      <TextField
        label={t('form.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
      <SubmitButton label={t('suggest.send')} form={{ ...mutation, submitForm: sendReport }} />
    </>
  );
}

export function ClosureReportSheet(props: Props): ReactNode {
  const { t } = useTranslation('places');
  return (
    <Sheet title={t('closure.report')} onClose={props.onClose}>
      <ClosureReportForm {...props} />
    </Sheet>
  );
}
