/** The browser entry: the same app, with stand-ins for the modules that need a phone. */
import { registerRootComponent } from 'expo';
import { App } from 'frontend/App';
import type { Services } from 'frontend/services';
import { showToast } from 'frontend/services/feedback';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { getDevApiUrl } from '../apiUrl';
import { fakeBilling } from '../billing.fake';
import { fakeGoogleSignIn } from '../googleSignIn.fake';
import { barcodeScanner } from './barcodeScanner';
import { DateTimePicker } from './DateTimePicker';
import { fileExchange } from './fileExchange';
import { preventHiddenOverflowScrolling } from './hiddenOverflow';
import { imagePicker } from './imagePicker';
import { subscribeToLinks } from './links';
import { locationProvider } from './locationProvider';
import { Pager } from './Pager';
import { reminderScheduler } from './reminderScheduler';
import { tokenStorage } from './tokenStorage';
import { VenueMap } from './VenueMap';
import { VideoPlayer } from './VideoPlayer';

const services: Services = {
  apiUrl: getDevApiUrl(window.location.host),
  barcodeScanner,
  billing: fakeBilling,
  fileExchange,
  googleSignIn: fakeGoogleSignIn,
  imagePicker,
  locationProvider,
  reminderScheduler,
  tokenStorage,
  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mimeType }),
  openSettings: async () => showToast('On a phone, this opens the system settings.'),
  subscribeToBackButton: () => () => undefined,
  subscribeToLinks,
  DateTimePicker,
  Pager,
  SheetTextInput: TextInput,
  VenueMap,
  VideoPlayer,
};

preventHiddenOverflowScrolling();
registerRootComponent(() => createElement(App, { services }));
