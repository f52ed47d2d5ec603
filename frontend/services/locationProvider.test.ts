import { readLocation, requestLocation } from './locationProvider';

const POSITION = { lat: 52.5, lng: 13.4 };

function buildProvider({ isGranted = true, getPosition = async () => POSITION } = {}) {
  return {
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => isGranted),
    getPosition,
  };
}

afterEach(() => jest.useRealTimers());

it('asks for a denied permission only once', async () => {
  const provider = buildProvider({ isGranted: false });

  await readLocation(provider);
  await readLocation(provider);

  expect(provider.requestPermission).toHaveBeenCalledTimes(1);
});

it('asks again on an explicit request', async () => {
  const provider = buildProvider({ isGranted: false });

  await readLocation(provider);
  await requestLocation(provider);

  expect(provider.requestPermission).toHaveBeenCalledTimes(2);
});

it('uses a permission that was granted later in the system settings', async () => {
  await readLocation(buildProvider({ isGranted: false }));

  expect(await readLocation(buildProvider())).toEqual({ position: POSITION });
});

it('reports disabled location services as unavailable', async () => {
  const provider = buildProvider({ getPosition: () => Promise.reject(new Error('services are off')) });

  expect(await readLocation(provider)).toEqual({ failure: 'unavailable' });
});

it('reports a position timeout as unavailable', async () => {
  jest.useFakeTimers();

  const result = readLocation(buildProvider({ getPosition: () => new Promise(() => {}) }));
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ failure: 'unavailable' });
});
