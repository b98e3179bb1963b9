import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

interface Props {
  /** "Tess", or "Your coordinator". */
  coordinator: string;
  onUseFinder(): void;
  onAsk(): void;
  onClose(): void;
}

export const WhichVisitSheet = ({
  coordinator,
  onUseFinder,
  onAsk,
  onClose,
}: Props) => {
  const closeAnd = (next: () => void) => () => {
    onClose();
    next();
  };

  return (
    <Sheet
      title="Which visit do I need?"
      subtitle="Choose whichever feels easier."
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          title="Answer a few questions"
          subtitle="See a visit that fits, right away."
          leading={<IconTile icon={Compass} tint="accent" />}
          onPress={closeAnd(onUseFinder)}
        />
        <ListRow
          title="Ask a person"
          subtitle={`${coordinator} will suggest one here.`}
          leading={<IconTile icon={MessageCircle} />}
          onPress={closeAnd(onAsk)}
        />
      </ListCard>
    </Sheet>
  );
};
