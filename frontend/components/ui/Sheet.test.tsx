import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { useConfirmation } from '../../context/ConfirmationContext';
import { renderInApp } from '../../tests/renderInApp';

function DeleteButton({ onAnswer }) {
  const requestConfirmation = useConfirmation();
  const confirmation = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Yes, delete' };
  return <Button label="Delete" onPress={() => requestConfirmation(confirmation).then(onAnswer)} />;
}

it.each([
  ['Yes, delete', true],
  ['Cancel', false],
])('resolves the confirmation sheet\'s "%s" to %s', async (label, expectedAnswer) => {
  const onAnswer = jest.fn();
  await renderInApp(<DeleteButton onAnswer={onAnswer} />);
  fireEvent.press(screen.getByText('Delete'));

  const button = await screen.findByText(label, {}, { timeout: 10_000 });
  await act(async () => fireEvent.press(button));

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});
