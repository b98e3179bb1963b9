import type { OutboxItem } from '../../shared/redux/reducers/outboxReducer';
import type { ChatWork } from '../../shared/redux/work/chatWork';
import type { SendTools } from './sendTools';

export const sendChatWork = async (
  _tools: SendTools,
  _item: OutboxItem<ChatWork>,
): Promise<void> => {};
