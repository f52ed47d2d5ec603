import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { en } from '../../locales/en';
import { renderInApp } from '../../tests/renderInApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const Content = jest.fn();

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  Content.mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderInApp(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

it('replaces content that fails to render with a message', () => {
  expect(screen.getByText(en.common.crash.title)).toBeVisible();
});

it('hides the splash screen, which would cover the message at launch', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('renders the content again after Retry', () => {
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByText(en.common.retry));

  expect(screen.getByText('Recovered')).toBeVisible();
});
