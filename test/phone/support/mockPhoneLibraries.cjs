const { NativeModules } = require('react-native');

// Where only the native half is replaced, the library's own JavaScript runs.
const emitter = { addListener: jest.fn(), removeListeners: jest.fn() };
Object.assign(NativeModules, {
  CameraDevices: { ...emitter, getConstants: () => ({ availableCameraDevices: [] }) },
  CameraView: {
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
  Compressor: { ...emitter, image_compress: jest.fn() },
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
});

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
