import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import { useCodesInView } from '../common/useCodesInView';
import type { CameraProps } from '../device';
import { drawJpeg } from './photos';
import { scanVideo } from './scanVideo';
import { useCameraTrack } from './useCameraTrack';

declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

const PHOTO_QUALITY = 0.92;

export function Camera({ ref, active, torch, onState, onCode }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const isScanning = onCode !== undefined;
  const { status, track } = useCameraTrack(video, active, isScanning ? 'scan' : 'photo');
  const hasTorch = Boolean(track?.getCapabilities().torch);
  const onCodes = useCodesInView(onCode, status === 'ready');
  const report = useEffectEvent(onState);

  useEffect(() => {
    report(status === 'ready' ? { status, hasTorch } : { status });
  }, [status, hasTorch]);

  useEffect(() => {
    if (!track || !hasTorch) return;
    track.applyConstraints({ advanced: [{ torch }] }).catch(() => {
      if (track.readyState === 'live') report({ status: 'ready', hasTorch: false });
    });
  }, [track, hasTorch, torch]);

  useEffect(() => {
    if (!track || !isScanning || !video.current) return;
    const scanning = new AbortController();
    scanVideo(video.current, onCodes, scanning.signal).catch(() => {
      // Without its decoder the camera is of no use, and the screen offers typing instead.
      if (!scanning.signal.aborted) report({ status: 'missing' });
    });
    return () => scanning.abort();
  }, [track, isScanning, onCodes]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!track || !video.current) throw new Error('The camera is not ready');
      const { videoWidth: width, videoHeight: height } = video.current;
      return drawJpeg(video.current, { width, height }, PHOTO_QUALITY);
    },
  }));

  return <video ref={video} muted playsInline aria-hidden style={fill} />;
}

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
