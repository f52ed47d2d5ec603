import { act, screen } from '@testing-library/react-native';
import { hideMessage } from 'react-native-flash-message';

import { ToastHost } from './ToastHost';
import { showToast } from '../../services/feedback';
import { renderInApp } from '../../tests/renderInApp';

afterEach(() => jest.useRealTimers());

it('keeps a toast that is shown just after the previous one was hidden', async () => {
  await renderInApp(<ToastHost />);
  jest.useFakeTimers();
  act(() => showToast('Added to lunch'));
  act(() => hideMessage());
  act(() => showToast('Banana deleted'));
  act(() => jest.advanceTimersByTime(1_000));
  expect(screen.getByText('Banana deleted')).toBeOnTheScreen();
});
