import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCameraFormat,
  useCodeScanner,
  type CodeType,
  type FormatFilter,
} from 'react-native-vision-camera';
import { useCodesInView } from '../common/useCodesInView';
import type { CameraProps, CameraState } from '../device';
import { locate } from './paths';
import { useCameraAccess } from './useCameraAccess';

const CODE_TYPES: CodeType[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'code-39', 'qr'];

/** Twelve megapixels read any receipt, and still upload from a job site. */
const FORMAT: FormatFilter[] = [
  { photoResolution: { width: 4032, height: 3024 } },
  { videoResolution: { width: 1920, height: 1440 } },
];

const STATUS_WITHOUT_CAMERA = { asking: 'starting', denied: 'denied', granted: 'missing' } as const;

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function Camera({ ref, active, torch, onState, onCode }: CameraProps) {
  const camera = useRef<VisionCamera>(null);
  const access = useCameraAccess(active);
  const device = useCameraDevice('back');
  const format = useCameraFormat(device, FORMAT);
  const appState = useSyncExternalStore(onAppStateChange, () => AppState.currentState);
  const [session, setSession] = useState<CameraState['status']>('starting');
  const [shotsUnderWay, setShotsUnderWay] = useState(0);

  const canRun = access === 'granted' && device !== undefined;
  const status = canRun ? session : STATUS_WITHOUT_CAMERA[access];
  const hasTorch = device?.hasTorch ?? false;
  const report = useEffectEvent(onState);
  useEffect(() => {
    report(status === 'ready' ? { status, hasTorch } : { status });
  }, [status, hasTorch]);

  const onCodes = useCodesInView(onCode, status === 'ready');
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned: codes => onCodes(codes.flatMap(code => code.value || [])),
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) throw new Error('The camera is not ready');
      setShotsUnderWay(count => count + 1);
      try {
        const { path } = await camera.current.takePhoto({ flash: 'off' });
        return { ...(await locate(path)), name: 'photo.jpg', mime: 'image/jpeg' };
      } finally {
        setShotsUnderWay(count => count - 1);
      }
    },
  }));

  if (!canRun) return null;
  return (
    <VisionCamera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      // Stopping the session would lose a photo that is being taken.
      isActive={(active && appState !== 'background') || shotsUnderWay > 0}
      photo
      codeScanner={onCode && codeScanner}
      torch={torch && hasTorch && status === 'ready' ? 'on' : 'off'}
      enableZoomGesture
      // A phone held flat over a receipt can't tell which way is up.
      outputOrientation="preview"
      // The default surface ignores rounded corners and screen transitions.
      androidPreviewViewType="texture-view"
      onStarted={() => setSession('ready')}
      onStopped={() => setSession(current => (current === 'ready' ? 'starting' : current))}
      onError={() => setSession('missing')}
    />
  );
}
