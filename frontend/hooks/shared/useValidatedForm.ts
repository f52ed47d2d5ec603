import { toNestErrors } from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { type AnyObjectSchema, type InferType, ValidationError } from 'yup';

/** Metro resolves `@hookform/resolvers/yup` to its CommonJS build, which bundles react-hook-form a second time. */
function createResolver<Values extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
): Resolver<Values, unknown, InferType<Schema>> {
  return async (values, _context, options) => {
    try {
      return { values: await schema.validate(values, { abortEarly: false }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errorsByPath: Record<string, FieldError> = {};
      for (const { path = '', type = 'validate', message } of error.inner)
        errorsByPath[path] ??= { type, message };
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    }
  };
}

/**
 * A form that holds `Values` as typed, and submits what `schema` converts them to.
 * Read it with `useWatch` and `useFormState`: React Compiler does not see changes through `form.watch`.
 */
export function useValidatedForm<Values extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: Values,
): UseFormReturn<Values, unknown, InferType<Schema>> {
  return useForm({
    resolver: createResolver<Values, Schema>(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
