import { CheckMark } from '../../components/Choices';
import { ActionItemLine } from '../../components/health/ActionItemLine';
import { ErrorNote } from '../../components/Note';
import { Touchable } from '../../components/Touchable';
import { type ItemOutline, useTick } from '../../network/plan';

interface Props {
  item: ItemOutline;
  showsAuthor?: boolean;
}

/** One of the member's action items. A tap ticks it, and another undoes that. */
export const TickRow = ({ item, showsAuthor }: Props) => {
  const { doneAt, setDone, error } = useTick(item.id);
  const isDone = doneAt !== null;

  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        onPress={() => setDone(!isDone)}
      >
        <ActionItemLine
          item={{ ...item, doneAt }}
          showsAuthor={showsAuthor}
          isStruck={isDone}
          mark={<CheckMark checked={isDone} />}
        />
      </Touchable>
      <ErrorNote error={error} />
    </>
  );
};
