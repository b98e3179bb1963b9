import type { Devices } from '@andante/contract/calls';
import { useEffect, useMemo, useState } from 'react';
import { useIsInView } from '../../../shared/hooks/useIsInView';
import { trackOf } from './openDevices';
import { useOpenDevices } from './useOpenDevices';

/** This phone's picture and sound, with their switches. Nothing is sent while the call is out of sight. */
export const useOwnMedia = () => {
  const { opened, checkPermissions, openAgain } = useOpenDevices();
  const [isMuted, setIsMuted] = useState(false);
  const [wantsCamera, setWantsCamera] = useState(true);
  const [isFrontCamera, setIsFrontCamera] = useState(true);

  const isPaused = !useIsInView();
  const isCameraOff = !wantsCamera || opened?.camera !== 'ready';
  const stream = opened?.stream ?? null;

  const devices: Devices = useMemo(
    () => ({ isMuted, isCameraOff, isPaused }),
    [isMuted, isCameraOff, isPaused],
  );

  useEffect(() => {
    for (const track of stream?.getTracks() ?? []) {
      const isOff = track.kind === 'video' ? isCameraOff : isMuted;
      track.enabled = !isOff && !isPaused;
    }
  }, [stream, isMuted, isCameraOff, isPaused]);

  const flipCamera = () =>
    trackOf(stream, 'camera')
      ?.applyConstraints({ facingMode: isFrontCamera ? 'environment' : 'user' })
      .then(
        () => setIsFrontCamera(!isFrontCamera),
        () => console.warn('The other camera did not answer'),
      );

  return {
    opened,
    stream,
    devices,
    isFrontCamera,
    checkPermissions,
    openAgain,
    toggleMute: () => setIsMuted(was => !was),
    toggleCamera: () => setWantsCamera(was => !was),
    flipCamera,
  };
};

export type OwnMedia = ReturnType<typeof useOwnMedia>;
