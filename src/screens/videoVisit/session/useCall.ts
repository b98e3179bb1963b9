import type { Devices } from '@andante/contract/calls';
import { useMutation } from '@tanstack/react-query';
import { startTransition, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useClient } from '../../../network/client';
import { useSocket } from '../../../network/SocketProvider';
import { useNewId } from '../../../shared/hooks/useDevice';
import { useUser } from '../../../shared/hooks/useUser';
import type { Stream } from '../../../shared/services/calls.service';
import { useServices } from '../../../shared/services/services';
import type { ApiError } from '../../../utils/apiError';
import {
  type CallSession,
  type CallState,
  createCallSession,
} from './callSession';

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
  const [call, setCall] = useState<CallState | null>(null);

  // As a transition, drawing the room gives way to the steps that connect the call.
  const show = (latest: CallState) =>
    startTransition(() =>
      setCall(shown => (shallowEqual(shown, latest) ? shown : latest)),
    );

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
