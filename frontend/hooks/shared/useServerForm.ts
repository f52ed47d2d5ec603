import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { useErrorMessage } from './useErrorMessage';
import { useValidatedForm } from './useValidatedForm';
import { getErrorCode } from '../../api/errors';

type Options<Values extends FieldValues, Schema extends AnyObjectSchema> = {
  schema: Schema;
  defaultValues: Values;
  sendValues: (values: InferType<Schema>) => Promise<unknown>;
  /** Runs after a success, unless the user has left the form meanwhile. */
  onSent?: (values: InferType<Schema>) => void;
  /** The field beside which each error code of the server is shown. */
  fieldsByErrorCode?: Record<string, FieldPath<Values>>;
};

type ServerForm<Values extends FieldValues, Output> = Pick<
  UseFormReturn<Values, unknown, Output>,
  'control' | 'getValues' | 'setFocus'
> &
  Submission;

export type Submission = {
  submitForm: () => void;
  isPending: boolean;
  /** A failure that belongs to no field, for an ErrorNotice. */
  error: Error | null;
};

/** A validated form that is sent to the server. It keeps its input when that fails. */
export function useServerForm<Values extends FieldValues, Schema extends AnyObjectSchema>({
  schema,
  defaultValues,
  sendValues,
  onSent,
  fieldsByErrorCode = {},
}: Options<Values, Schema>): ServerForm<Values, InferType<Schema>> {
  const getErrorMessage = useErrorMessage();
  const { control, getValues, handleSubmit, setError, setFocus } = useValidatedForm(schema, defaultValues);
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendValues,
    // The values can hold a password, which must not stay in the mutation cache.
    gcTime: 0,
    onError: (failure) => {
      const field = fieldsByErrorCode[getErrorCode(failure)];
      if (field) setError(field, { message: getErrorMessage(failure) }, { shouldFocus: true });
    },
  });

  function submitForm(): void {
    if (!isPending) void handleSubmit((values) => mutate(values, { onSuccess: () => onSent?.(values) }))();
  }

  const isFieldError = getErrorCode(error) in fieldsByErrorCode;
  return {
    control,
    getValues,
    setFocus,
    submitForm,
    isPending,
    error: isFieldError ? null : error,
  };
}
