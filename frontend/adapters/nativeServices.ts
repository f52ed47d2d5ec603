import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Linking } from 'react-native';

import type { Services } from '../services';
import { subscribeToBackButton } from './backButton';
import { barcodeScanner } from './barcodeScanner';
import { billing } from './billing';
import { DateTimePicker } from './DateTimePicker';
import { fileExchange } from './fileExchange';
import { googleSignIn } from './googleSignIn';
import { imagePicker } from './imagePicker';
import { subscribeToLinks } from './links';
import { locationProvider } from './locationProvider';
import { Pager } from './Pager';
import { reminderScheduler } from './reminderScheduler';
import { streamingUploadAdapter } from './streamingUpload';
import { tokenStorage } from './tokenStorage';
import { createUploadPart } from './uploadPart';
import { VenueMap } from './VenueMap';
import { VideoPlayer } from './VideoPlayer';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    barcodeScanner,
    billing,
    fileExchange,
    googleSignIn,
    imagePicker,
    locationProvider,
    reminderScheduler,
    tokenStorage,
    createUploadPart,
    streamingUploadAdapter,
    openSettings: () => Linking.openSettings(),
    subscribeToBackButton,
    subscribeToLinks,
    DateTimePicker,
    Pager,
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
    VenueMap,
    VideoPlayer,
  };
}
