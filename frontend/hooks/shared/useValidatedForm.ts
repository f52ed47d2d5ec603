import { yupResolver } from '@hookform/resolvers/yup';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/**
 * A form that holds `Values` as typed, and submits what `schema` converts them to.
 * Read it with `useWatch` and `useFormState`: React Compiler does not see changes through `form.watch`.
 */
export function useValidatedForm<Values extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: Values,
): UseFormReturn<Values, unknown, InferType<Schema>> {
  return useForm({
    // yup's types describe only a schema's output, while a number field's input is text.
    resolver: yupResolver(schema) as Resolver<Values, unknown, InferType<Schema>>,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
