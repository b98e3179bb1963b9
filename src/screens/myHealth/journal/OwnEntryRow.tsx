import type { JournalEntry } from '@andante/contract/journal';
import { useNavigation } from '@react-navigation/native';
import { JournalEntryRow } from '../../../components/health/JournalEntryRow';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { JournalWork } from '../../../shared/redux/work/planWork';
import { entryStatus } from './entryStatus';

interface Props {
  entry: JournalEntry;
  waiting: JournalWork[];
}

export const OwnEntryRow = ({ entry, waiting }: Props) => {
  const navigation = useNavigation();
  const { icon, title, pendingNote } = entryStatus(entry, waiting);
  const ink = pendingNote ? 'accentInk' : 'muted';

  return (
    <Touchable
      onPress={() => navigation.navigate('JournalEntry', { entryId: entry.id })}
    >
      <JournalEntryRow entry={entry} lines={3}>
        <Row gap={5}>
          <Icon icon={icon} size={14} color={ink} />
          <Text variant="caption" color={ink} fill>
            {title}
          </Text>
        </Row>
      </JournalEntryRow>
    </Touchable>
  );
};
