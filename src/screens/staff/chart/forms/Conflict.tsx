import type { ChartEntry } from '@andante/contract/chart';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Note } from '../../../../components/Note';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useUser } from '../../../../shared/hooks/useUser';

interface Props<Entry> {
  newer: Entry;
  renderEntry(entry: Entry): ReactNode;
  onKeepTheirs(): void;
  onKeepMine(newer: Entry): void;
}

/** Takes the place of Save until the provider has read what a colleague saved meanwhile. */
export const Conflict = <Entry extends ChartEntry>({
  newer,
  renderEntry,
  onKeepTheirs,
  onKeepMine,
}: Props<Entry>) => {
  const isOwn = useUser().id === newer.editor.id;
  const [isReading, setIsReading] = useState(false);

  return (
    <>
      <Note icon={UsersRound} tint="danger">
        {isOwn ? 'You' : newer.editor.shortName} changed this while you had it
        open. Nothing was overwritten.
      </Note>
      <Button title="See the change" onPress={() => setIsReading(true)} />
      {isReading && (
        <Sheet
          title="The saved version"
          subtitle={`By ${newer.editor.name}`}
          onClose={() => setIsReading(false)}
          footer={
            <>
              <Button title="Keep this version" onPress={onKeepTheirs} />
              <Button
                title="Go on with mine"
                variant="outline"
                onPress={() => onKeepMine(newer)}
              />
            </>
          }
        >
          <Card>{renderEntry(newer)}</Card>
          <Text color="muted">
            Keeping it discards your edits. If you go on, your next save
            replaces it.
          </Text>
        </Sheet>
      )}
    </>
  );
};
