import {
  MAX_TOPIC_LENGTH,
  type Topic,
  topicInput,
} from '@andante/contract/topics';
import type { Visit } from '@andante/contract/visits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { ErrorNote } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  usePutTopicFirst,
  useRemoveTopic,
  useSaveTopic,
} from '../../../network/topics';
import { useFormId } from '../../../shared/hooks/useNewId';
import { useDraft } from '../../../shared/hooks/useDraft';
import { Readers } from './Readers';

/** The text being typed, which is there again if the sheet is closed and reopened. */
const useTopicWording = (visit: Visit, topic?: Topic) => {
  const [draft, setDraft] = useDraft(`topic:${topic?.id ?? visit.id}`);
  const [text, setText] = useState(draft || (topic?.text ?? ''));
  const [problem, setProblem] = useState<string>();
  const newId = useFormId();
  const save = useSaveTopic(visit.id);

  const change = (typed: string) => {
    setText(typed);
    setDraft(typed);
    setProblem(undefined);
  };

  const saveThen = (onSaved: () => void) => {
    const { data, error } = topicInput.safeParse({ text });
    if (error) {
      setProblem(error.issues[0].message);
      return;
    }
    save.mutate(
      { ...data, id: topic?.id ?? newId },
      {
        onSuccess: () => {
          setDraft('');
          onSaved();
        },
      },
    );
  };

  return { text, problem, save, change, saveThen, forget: () => setDraft('') };
};

interface Props {
  visit: Visit;
  /** Left out for a new one. */
  topic?: Topic;
  isFirst?: boolean;
  onClose(): void;
}

export const TopicSheet = ({ visit, topic, isFirst, onClose }: Props) => {
  const wording = useTopicWording(visit, topic);
  const remove = useRemoveTopic(visit.id);
  const putFirst = usePutTopicFirst(visit.id);
  const [isRemoving, setIsRemoving] = useState(false);

  const finishRemoving = () => {
    wording.forget();
    onClose();
  };

  if (topic && isRemoving) {
    return (
      <Sheet
        title="Remove this topic?"
        onClose={onClose}
        footer={
          <>
            <ErrorNote error={remove.error} />
            <Button title="Keep it" onPress={() => setIsRemoving(false)} />
            <Button
              title="Remove topic"
              variant="danger"
              busy={remove.isPending}
              onPress={() =>
                remove.mutate(topic.id, { onSuccess: finishRemoving })
              }
            />
          </>
        }
      >
        <Text variant="reading">“{topic.text}”</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={topic ? 'Edit topic' : 'Add a topic'}
      onClose={onClose}
      footer={
        <>
          <ErrorNote error={wording.save.error ?? putFirst.error} />
          <Button
            title={topic ? 'Save topic' : 'Add to my list'}
            busy={wording.save.isPending}
            onPress={() => wording.saveThen(onClose)}
          />
        </>
      }
    >
      <TextField
        label="Your topic"
        placeholder="A question, a worry or just a few words"
        lines={2}
        limit={MAX_TOPIC_LENGTH}
        autoFocus={!topic}
        value={wording.text}
        error={wording.problem}
        onChangeText={wording.change}
      />
      <Readers visit={visit} />
      {topic && (
        <ButtonRow>
          {!isFirst && (
            <Button
              title="Put first"
              variant="soft"
              icon={ArrowUp}
              compact
              fill
              busy={putFirst.isPending}
              onPress={() =>
                wording.saveThen(() =>
                  putFirst.mutate(topic.id, { onSuccess: onClose }),
                )
              }
            />
          )}
          <Button
            title="Remove"
            variant="danger"
            compact
            fill
            onPress={() => setIsRemoving(true)}
          />
        </ButtonRow>
      )}
    </Sheet>
  );
};
