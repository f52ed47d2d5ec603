import { BackHandler } from 'react-native';

import { subscribeToBackButton } from './backButton';

const remove = jest.fn();
const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

it('calls the listener and keeps the press from the navigator', () => {
  const listener = jest.fn();
  subscribeToBackButton(listener);
  const [, handlePress] = addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('removes its handler when unsubscribed', () => {
  const unsubscribe = subscribeToBackButton(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
