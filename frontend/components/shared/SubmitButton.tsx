import type { ReactNode } from 'react';

import { ErrorNotice } from './ErrorNotice';
import { Button } from '../ui/Button';

type Props = {
  label: string;
  form: { submitForm: () => void; isPending: boolean; error: unknown };
  isDestructive?: boolean;
};

/** A form's main button, below the reason why its last submission failed. */
export function SubmitButton({ label, form, isDestructive }: Props): ReactNode {
  return (
    <>
      <ErrorNotice error={form.error} onRetry={form.submitForm} />
      <Button
        label={label}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={form.isPending}
        onPress={form.submitForm}
      />
    </>
  );
}
