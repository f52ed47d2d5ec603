/** The phone's development entry: native services, with stand-ins for the store and for Google. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createNativeServices } from 'frontend/adapters/nativeServices';
import { App } from 'frontend/App';
import { createElement } from 'react';

import { getDevApiUrl } from './apiUrl';
import { fakeBilling } from './billing.fake';
import { fakeGoogleSignIn } from './googleSignIn.fake';

const services = {
  ...createNativeServices(getDevApiUrl(Constants.expoConfig?.hostUri)),
  billing: fakeBilling,
  googleSignIn: fakeGoogleSignIn,
};

registerRootComponent(() => createElement(App, { services }));
