import { MAX_MESSAGE_LENGTH } from '@andante/contract/chat';
import { type SavedReply, savedReplyInput } from '@andante/contract/inbox';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormText } from '../../../components/fields/FormFields';
import { FormScreen } from '../../../components/fields/FormScreen';
import { useDeleteSavedReply, useSaveReply } from '../../../network/inbox';
import { useFormId } from '../../../shared/hooks/useNewId';
import { formHandlers } from '../../../utils/forms';

export type SavedReplyParams = { reply?: SavedReply };

export const SavedReplyScreen = ({
  route,
}: StaticScreenProps<SavedReplyParams>) => {
  const { reply } = route.params;
  const navigation = useNavigation();
  const newId = useFormId();
  const replyId = reply?.id ?? newId;
  const save = useSaveReply(replyId);
  const remove = useDeleteSavedReply(replyId);
  const [isDeleting, setIsDeleting] = useState(false);

  const handlers = formHandlers(savedReplyInput, async values => {
    await save.mutateAsync(values);
    navigation.goBack();
  });

  return (
    <FormScreen
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      subtitle="Shared by all coordinators"
      saveTitle="Save reply"
      leavesNow={remove.isSuccess}
      initialValues={reply}
      {...handlers}
    >
      <FormText name="title" label="Title" hint="Members don’t see this." />
      <FormText
        name="text"
        label="Reply"
        lines={5}
        limit={MAX_MESSAGE_LENGTH}
      />
      {reply && (
        <Button
          title="Delete this reply"
          variant="danger"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && !remove.isSuccess && (
        <ConfirmSheet
          title="Delete this reply?"
          message="It will be gone for every coordinator."
          keepTitle="Keep it"
          confirmTitle="Delete reply"
          busy={remove.isPending}
          error={remove.error}
          onClose={() => setIsDeleting(false)}
          onConfirm={remove.mutate}
        />
      )}
    </FormScreen>
  );
};
