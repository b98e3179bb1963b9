import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../../shared/services/services';
import type { Http } from '../http';
import type { LiveSocket } from '../socket';

/** What a lane's sender is handed. A refusal fails its item; any other error is tried again. */
export interface SendTools {
  http: Http;
  socket: LiveSocket;
  queryClient: QueryClient;
  services: Services;
}
