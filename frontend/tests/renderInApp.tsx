import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { buildServices, buildUser } from './factories';
import { createQueryClient } from '../api/queryClient';
import { OverlayProvider } from '../components/shared/OverlayProvider';
import { AccountProvider } from '../context/AccountContext';
import { ScreenLogProvider } from '../context/ScreenLogContext';
import { ServicesContext } from '../context/ServicesContext';
import { SessionProvider } from '../context/SessionContext';
import { ThemeProvider } from '../context/ThemeContext';
import { deviceStorage } from '../storage/jsonStorage';

const Stack = createNativeStackNavigator();

/** Renders `element` as a signed-in member's screen. Requests fail as if offline unless `stubApi` answers them. */
export async function renderInApp(element, { services = {}, user = buildUser() } = {}) {
  await deviceStorage.writeValue('user', user);
  render(
    <GestureHandlerRootView>
      <ServicesContext value={buildServices(services)}>
        <ThemeProvider>
          <QueryClientProvider client={createQueryClient()}>
            <SessionProvider>
              <AccountProvider user={user}>
                <NavigationContainer>
                  <OverlayProvider>
                    <Stack.Navigator
                      screenLayout={({ children }) => <ScreenLogProvider>{children}</ScreenLogProvider>}
                    >
                      <Stack.Screen name="Test">{() => <View testID="screen">{element}</View>}</Stack.Screen>
                    </Stack.Navigator>
                  </OverlayProvider>
                </NavigationContainer>
              </AccountProvider>
            </SessionProvider>
          </QueryClientProvider>
        </ThemeProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await screen.findByTestId('screen', {}, { timeout: 30_000 });
}
