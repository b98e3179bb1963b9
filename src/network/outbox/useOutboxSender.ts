import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type {
  OutboxItem,
  Work,
} from '../../shared/redux/reducers/outboxReducer';
import { useServices } from '../../shared/services/services';
import { useClient } from '../client';
import { useSocket } from '../SocketProvider';
import { runLane } from './runLane';
import { sendChatWork } from './sendChatWork';
import { sendPlanWork } from './sendPlanWork';

const LANES: Work['lane'][] = ['chat', 'plan'];

/** Empties the outbox for as long as the user is signed in. */
export const useOutboxSender = () => {
  const { store, http, queryClient } = useClient();
  const socket = useSocket();
  const services = useServices();

  useEffect(() => {
    const tools = { http, socket, queryClient, services };
    const send = ({ work, ...item }: OutboxItem) =>
      work.lane === 'chat'
        ? sendChatWork(tools, { ...item, work })
        : sendPlanWork(tools, { ...item, work });

    const lanes = LANES.map(lane =>
      runLane(store, lane, () => onlineManager.isOnline(), send),
    );
    const stops = lanes.flatMap(lane => [
      lane.stop,
      onlineManager.subscribe(lane.tryNow),
      socket.on('connect', lane.tryNow),
      services.device.onFrontChange(lane.tryNow),
    ]);

    return () => stops.forEach(stop => stop());
  }, [store, http, queryClient, socket, services]);
};
