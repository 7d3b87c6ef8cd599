import { act, render, screen } from '@testing-library/react-native';
import type { CameraHandle, CameraProps } from '@vanclerk/app/src/services/device';
import { Camera } from '@vanclerk/app/src/services/device/phone/Camera';
import { createRef } from 'react';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { Camera as VisionCamera } from 'react-native-vision-camera';
import { files } from './support/fileSystem';

const { CameraView } = NativeModules;

const formatOf = (photoWidth: number, photoHeight: number) => ({
  photoWidth,
  photoHeight,
  videoWidth: 1920,
  videoHeight: 1440,
});
const REAR = {
  id: '0',
  position: 'back',
  hasTorch: true,
  physicalDevices: ['wide-angle-camera'],
  formats: [formatOf(1920, 1440), formatOf(4000, 3000), formatOf(16_320, 12_240)],
};

const onState = jest.fn();
const camera = (props?: Partial<CameraProps>) => (
  <Camera active torch={false} onState={onState} {...props} />
);
const session = () => screen.UNSAFE_getByType(VisionCamera).props;
const emit = (event: string, value: unknown) =>
  act(async () => DeviceEventEmitter.emit(event, value));
const findCameras = (...devices: object[]) => emit('CameraDevicesChanged', devices);

function moveApp(state: 'active' | 'background') {
  AppState.currentState = state;
  return emit('change', state);
}

function start(props?: Partial<CameraProps>) {
  render(camera(props));
  act(() => session().onStarted());
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((event, listener) => DeviceEventEmitter.addListener(event, listener));
  CameraView.getCameraPermissionStatus.mockReturnValue('granted');
  await findCameras(REAR);
});

it('is ready once its session runs, at about twelve megapixels', () => {
  start({ torch: true });
  expect(onState.mock.calls.flat()).toEqual([
    { status: 'starting' },
    { status: 'ready', hasTorch: true },
  ]);
  expect(session()).toMatchObject({ torch: 'on', format: { photoWidth: 4000 } });
  expect(session().codeScanner).toBeUndefined();
});

it('never asks for a torch that the camera lacks', async () => {
  await findCameras({ ...REAR, hasTorch: false });
  start({ torch: true });
  expect(session().torch).toBe('off');
});

it('asks for permission once, and starts when Settings grants it', async () => {
  CameraView.getCameraPermissionStatus.mockReturnValue('not-determined');
  CameraView.requestCameraPermission.mockResolvedValue('denied');
  render(camera());
  await moveApp('active');
  expect(onState).toHaveBeenLastCalledWith({ status: 'denied' });

  CameraView.getCameraPermissionStatus.mockReturnValue('granted');
  await moveApp('active');
  expect(session().isActive).toBe(true);
  expect(CameraView.requestCameraPermission).toHaveBeenCalledTimes(1);
});

it('takes a camera that the system finds late', async () => {
  await findCameras();
  render(camera());
  expect(onState).toHaveBeenLastCalledWith({ status: 'missing' });
  await findCameras(REAR);
  expect(onState).toHaveBeenLastCalledWith({ status: 'starting' });
});

it('is missing while another app holds it', () => {
  start();
  act(() => session().onError({ code: 'device/camera-already-in-use' }));
  act(() => session().onStopped());
  expect(onState).toHaveBeenLastCalledWith({ status: 'missing' });
  act(() => session().onStarted());
  expect(onState).toHaveBeenLastCalledWith({ status: 'ready', hasTorch: true });
});

it('rests while the app is in the background', async () => {
  start();
  await moveApp('background');
  expect(session().isActive).toBe(false);
  await moveApp('active');
  expect(session().isActive).toBe(true);
});

it('runs until the photo is taken, even when its screen is left', async () => {
  files.set('/tmp/shot.jpg', 'jpeg');
  const path = Platform.select({ ios: 'file:///tmp/shot.jpg', android: '/tmp/shot.jpg' });
  let finish: any;
  jest
    .spyOn(VisionCamera.prototype, 'takePhoto')
    .mockReturnValue(new Promise(resolve => (finish = resolve)));
  const ref = createRef<CameraHandle>();
  start({ ref });

  let photo;
  act(() => void (photo = ref.current!.takePhoto()));
  screen.rerender(camera({ ref, active: false }));
  expect(session().isActive).toBe(true);

  await act(async () => finish({ path }));
  expect(await photo).toMatchObject({ uri: 'file:///tmp/shot.jpg', mime: 'image/jpeg', size: 4 });
  expect(session().isActive).toBe(false);
});

it('reports a code once each time it comes into view', () => {
  const onCode = jest.fn();
  start({ onCode });
  const see = (afterMs: number, ...values: (string | undefined)[]) => {
    jest.advanceTimersByTime(afterMs);
    session().codeScanner.onCodeScanned(values.map(value => ({ value })));
  };

  for (let frame = 0; frame < 100; frame++) see(50, 'A');
  see(800, 'A', 'B', undefined);
  see(50, 'B', 'A');
  see(2000, 'A');
  expect(onCode.mock.calls.flat()).toEqual(['A', 'B', 'A']);
});
