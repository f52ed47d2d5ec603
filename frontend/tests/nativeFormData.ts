import NativeFormData from 'react-native/Libraries/Network/FormData';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

// Replaces Node's FormData with the phone's. Import this before axios, which keeps the class that it finds.
globalThis.FormData = installFormDataPatch(NativeFormData);
