import type {
  CallsService,
  Stream,
} from '../../../shared/services/calls.service';
import type { Capability } from '../../../shared/services/permissions.service';

export type Allowed = Record<Capability, boolean>;

/** `failed` is allowed but not answering: missing, or in use by another app. */
export type DeviceStatus = 'ready' | 'blocked' | 'failed';

export interface OpenDevices extends Record<Capability, DeviceStatus> {
  stream: Stream | null;
}

const TRACK_KINDS = { camera: 'video', microphone: 'audio' };

export const trackOf = (stream: Stream | null, capability: Capability) =>
  stream?.getTracks().find(track => track.kind === TRACK_KINDS[capability]);

const openStream = async (
  calls: CallsService,
  { camera, microphone }: Allowed,
): Promise<Stream | null> => {
  if (!camera && !microphone) {
    return null;
  }

  try {
    return await calls.openMedia({
      audio: microphone,
      video: camera && { facingMode: 'user' },
    });
  } catch {
    // A busy camera fails the whole request, and sound alone is enough for a visit.
    return camera ? openStream(calls, { camera: false, microphone }) : null;
  }
};

/** Opens as much as is allowed and answers, and judges each device by the tracks that came. */
export const openDevices = async (
  calls: CallsService,
  allowed: Allowed,
): Promise<OpenDevices> => {
  const stream = await openStream(calls, allowed);

  const statusOf = (capability: Capability): DeviceStatus => {
    if (!allowed[capability]) {
      return 'blocked';
    }
    return trackOf(stream, capability) ? 'ready' : 'failed';
  };

  return {
    stream,
    camera: statusOf('camera'),
    microphone: statusOf('microphone'),
  };
};
