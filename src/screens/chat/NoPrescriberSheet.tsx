import { STATE_NAMES } from '@andante/contract/states';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

interface Props {
  state: string;
  onAsk(): void;
  onClose(): void;
}

/** Stands in for the refill form, whose request nobody could approve or decline. */
export const NoPrescriberSheet = ({ state, onAsk, onClose }: Props) => {
  const ask = () => {
    onClose();
    onAsk();
  };

  return (
    <Sheet
      title="We can’t refill this yet"
      onClose={onClose}
      footer={<Button title="Ask about other options" onPress={ask} />}
    >
      <Text variant="reading">
        None of our prescribers is licensed in {STATE_NAMES[state]}. If you’re
        running low, ask your pharmacy or whoever prescribed it.
      </Text>
      <Text color="muted">
        If you’ve moved, change your state in your profile.
      </Text>
    </Sheet>
  );
};
