import type { PushMessage } from '@andante/contract/notices';

export interface PushDevice {
  token: string;
  platform: string;
  sessionId: string;
}

export interface PushSender {
  send(device: PushDevice, message: PushMessage): Promise<void>;
}
