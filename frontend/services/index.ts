import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { BarcodeScanner } from './barcodeScanner';
import type { Billing } from './billing';
import type { FileExchange } from './fileExchange';
import type { GoogleSignIn } from './googleSignIn';
import type { ImagePicker } from './imagePicker';
import type { LocationProvider } from './locationProvider';
import type { DateTimePickerProps, LocalFile, PagerProps, TokenStorage } from './platform';
import type { ReminderScheduler } from './reminderScheduler';
import type { VenueMapProps } from './venueMap';
import type { VideoPlayerProps } from './videoPlayer';

/** What an entry point hands to `App`: everything that differs between a phone, the preview and tests. */
export type Services = {
  apiUrl: string;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  fileExchange: FileExchange;
  googleSignIn: GoogleSignIn;
  imagePicker: ImagePicker;
  locationProvider: LocationProvider;
  reminderScheduler: ReminderScheduler;
  tokenStorage: TokenStorage;
  /** Returns the value that stands for `file` in a multipart request body. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  /** Sends a file that is too large for memory. Absent where axios's own adapter streams it. */
  streamingUploadAdapter?: AxiosAdapter;
  openSettings: () => Promise<void>;
  /** Routes Android's back button to `listener` alone. Returns a function that unsubscribes. */
  subscribeToBackButton: (listener: () => void) => () => void;
  /** Reports each link or tapped reminder that opens the app, including the one that launched it. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Pager: ComponentType<PagerProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  VenueMap: ComponentType<VenueMapProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
