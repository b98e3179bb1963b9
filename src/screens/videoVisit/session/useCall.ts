import type { Devices } from '@andante/contract/calls';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useClient } from '../../../network/client';
import { useSocket } from '../../../network/SocketProvider';
import { useNewId } from '../../../shared/hooks/useNewId';
import { useUser } from '../../../shared/hooks/useUser';
import type { Stream } from '../../../shared/services/calls.service';
import { useServices } from '../../../shared/services/services';
import type { ApiError } from '../../../utils/apiError';
import {
  type CallSession,
  type CallState,
  createCallSession,
} from './callSession';

const SHOW_CONNECTING_AFTER_MS = 700;

/** A quick connection skips "Connecting", which would only flash by and take the thread from the work of connecting. */
const useShownCall = () => {
  const [call, setCall] = useState<CallState | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const show = (latest: CallState) => {
    const draw = () =>
      setCall(shown => (shallowEqual(shown, latest) ? shown : latest));

    clearTimeout(timer.current);
    if (latest.other?.status === 'here' && !latest.isLinked) {
      timer.current = setTimeout(draw, SHOW_CONNECTING_AFTER_MS);
    } else {
      draw();
    }
  };

  useEffect(() => () => clearTimeout(timer.current), []);
  return { call, show };
};

/** `call` is null until `join` has succeeded. Unmounting leaves the call. */
export const useCall = (
  visitId: string,
  devices: Devices,
  onRefused: (refusal: ApiError) => void,
) => {
  const { calls } = useServices();
  const { queryClient } = useClient();
  const socket = useSocket();
  const newId = useNewId();
  const makesOffers = useUser().role === 'provider';
  const session = useRef<CallSession>(null);
  const { call, show } = useShownCall();

  // The visit may have ended or moved without this phone hearing of it.
  const handleRefusal = (refusal: ApiError) => {
    queryClient.invalidateQueries({ queryKey: ['visits'] });
    onRefused(refusal);
  };

  const join = useMutation({
    mutationFn: (stream: Stream) => {
      session.current?.leave();
      session.current = createCallSession(
        { calls, socket, stream },
        { seat: { visitId, seatId: newId() }, makesOffers },
        devices,
        { onChange: show, onRefused: handleRefusal },
      );
      return session.current.join();
    },
  });

  useEffect(() => session.current?.shareDevices(devices), [devices]);
  useEffect(() => () => session.current?.leave(), []);

  return { call, join };
};
