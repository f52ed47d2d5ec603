import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { MemberRead } from '../../api/generated';
import { useSuspendMemberMutation } from '../../hooks/community/useSuspensions';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';
import { SubmitButton } from '../shared/SubmitButton';
import { Row } from '../ui/Layout';
import { RadioChips } from '../ui/RadioChips';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

const DAY_COUNTS = [1, 7, 30, 365];

type Props = { member: MemberRead; onClose: () => void };

function SuspendForm({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation('community');
  const { createTextSchema } = useFieldSchemas();
  const [dayCount, setDayCount] = useState(7);
  const form = useValidatedForm(object({ reason: createTextSchema({ min: 1, max: 500 }) }), { reason: '' });
  const mutation = useSuspendMemberMutation(member);
  const submitForm = form.handleSubmit(({ reason }) =>
    mutation.mutate({ dayCount, reason }, { onSuccess: onClose }),
  );

  return (
    <>
      <Text color="secondaryText">{t('suspensions.message')}</Text>
      <Row role="radiogroup" gap="sm" isWrapping>
        <RadioChips
          values={DAY_COUNTS}
          selectedValue={dayCount}
          getLabel={(count) => t('suspensions.dayCount', { count })}
          onSelect={setDayCount}
        />
      </Row>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('suspensions.reason')}
        hint={t('suspensions.reasonHint')}
        returnKeyType="done"
      />
      <SubmitButton isDestructive label={t('suspensions.confirm')} form={{ ...mutation, submitForm }} />
    </>
  );
}

export function SuspendSheet({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Sheet title={t('suspensions.suspend', { name: member.displayName })} onClose={onClose}>
      <SuspendForm member={member} onClose={onClose} />
    </Sheet>
  );
}
