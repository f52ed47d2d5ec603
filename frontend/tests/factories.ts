import { AxiosError } from 'axios';
import { TextInput } from 'react-native';

export function buildServices(services = {}) {
  return {
    apiUrl: 'http://localhost',
    tokenStorage: { readToken: async () => 'token', writeToken: jest.fn(), removeToken: jest.fn() },
    subscribeToBackButton: () => jest.fn(),
    SheetTextInput: TextInput,
    ...services,
  };
}

export function buildUser(fields = {}) {
  return {
    id: 'user-1',
    email: 'ana@example.com',
    displayName: 'Ana',
    role: 'member',
    isEmailConfirmed: true,
    isOnboarded: true,
    isSubscriber: false,
    language: 'en',
    unitSystem: 'metric',
    timeZone: 'UTC',
    dietType: 'vegan',
    allergens: [],
    ...fields,
  };
}

export function buildLogEntry(fields = {}) {
  return {
    id: 'entry-1',
    date: '2027-01-08',
    meal: 'lunch',
    foodId: 'food-1',
    grams: 150,
    portion: null,
    name: 'Lentils, cooked',
    nameEs: null,
    thumbnail: null,
    nutrients: { kcal: 174 },
    isSupplement: false,
    supplementId: null,
    planDayRef: null,
    createdAt: '2027-01-08T12:00:00Z',
    ...fields,
  };
}

export function buildApiError(status, code) {
  return new AxiosError(code, undefined, undefined, undefined, { status, data: { code, message: code } });
}
