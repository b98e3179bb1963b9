import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/services/services';
import { type Allowed, type OpenDevices, openDevices } from './openDevices';

/** Holds the camera and microphone while mounted. `opened` is null until they have answered. */
export const useOpenDevices = () => {
  const { calls, permissions } = useServices();
  const [allowed, setAllowed] = useState<Allowed | null>(null);
  const [opened, setOpened] = useState<OpenDevices | null>(null);
  const [tries, setTries] = useState(1);

  useEffect(() => {
    const ask = async () =>
      setAllowed({
        camera: await permissions.ask('camera'),
        microphone: await permissions.ask('microphone'),
      });
    ask().catch(() => setAllowed({ camera: false, microphone: false }));
  }, [permissions]);

  useEffect(() => {
    if (!allowed) {
      return;
    }

    let isWanted = true;
    const opening = openDevices(calls, allowed);
    opening.then(devices => isWanted && setOpened(devices));

    return () => {
      isWanted = false;
      setOpened(null);
      // The camera may answer long after the screen has gone.
      opening.then(({ stream }) => stream && calls.releaseMedia(stream));
    };
  }, [calls, allowed, tries]);

  const checkPermissions = async () => {
    const camera = await permissions.isAllowed('camera');
    const microphone = await permissions.isAllowed('microphone');

    const hasChanged =
      camera !== allowed?.camera || microphone !== allowed.microphone;
    if (allowed && hasChanged) {
      setAllowed({ camera, microphone });
    }
  };

  const openAgain = () => setTries(count => count + 1);

  return { opened, checkPermissions, openAgain };
};
