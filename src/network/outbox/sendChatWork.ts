import type { OutboxItem } from '../../shared/redux/reducers/outboxReducer';
import type { ChatWork } from '../../shared/redux/work/chatWork';
import { postMessage } from '../chatRequests';
import { uploadPhoto } from '../photos';
import { receiveMessage } from '../threadCache';
import type { SendTools } from './sendTools';

/** The item's id names both the photo and the message, so repeating either adds nothing. */
export const sendChatWork = async (
  tools: SendTools,
  { id, work: { lane, photoUri, ...content } }: OutboxItem<ChatWork>,
): Promise<void> => {
  if (photoUri) {
    await uploadPhoto(tools, id, photoUri);
  }

  const message = await postMessage(tools, {
    ...content,
    clientId: id,
    photoId: photoUri ? id : undefined,
  });
  receiveMessage(tools.queryClient, message);
};
