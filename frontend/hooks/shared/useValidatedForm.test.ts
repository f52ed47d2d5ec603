import { act, renderHook } from '@testing-library/react-native';
import { array, number, object } from 'yup';

import { useValidatedForm } from './useValidatedForm';

const schema = object({
  rows: array(object({ amount: number().max(10, 'too large') })).min(1, 'no rows'),
});

async function submitRows(rows) {
  const onValid = jest.fn();
  const onInvalid = jest.fn();
  const { result } = renderHook(() => useValidatedForm(schema, { rows }));
  await act(() => result.current.handleSubmit(onValid, onInvalid)());
  return { values: onValid.mock.lastCall?.[0], errors: onInvalid.mock.lastCall?.[0] };
}

it('submits the converted values', async () => {
  const { values } = await submitRows([{ amount: '5' }]);

  expect(values).toEqual({ rows: [{ amount: 5 }] });
});

it('reports an error at the path of each invalid field', async () => {
  const { errors } = await submitRows([{ amount: '11' }, { amount: '5' }, { amount: '12' }]);

  expect(errors.rows.map((row) => row.amount.message)).toEqual(['too large', undefined, 'too large']);
});

it('reports the error of an array itself', async () => {
  const { errors } = await submitRows([]);

  expect(errors.rows.message).toBe('no rows');
});
