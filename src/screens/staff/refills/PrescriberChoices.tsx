import type { Provider } from '@andante/contract/catalog';
import { wordsOf } from '@andante/contract/guidance/search/spelling';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { RadioRow } from '../../../components/Choices';
import { SearchField } from '../../../components/fields/SearchField';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';

const MOST_WITHOUT_SEARCH = 6;
const MOST_SHOWN = 20;

const plain = (text: string) => wordsOf(text).join(' ');

interface Props {
  prescribers: Provider[];
  /** Who has the refill now. */
  currentId?: string;
  chosenId?: string;
  onChoose(provider: Provider): void;
}

export const PrescriberChoices = ({
  prescribers,
  currentId,
  chosenId,
  onChoose,
}: Props) => {
  const [search, setSearch] = useState('');
  const matches = prescribers.filter(({ name, title }) =>
    plain(`${name} ${title}`).includes(plain(search)),
  );

  return (
    <>
      {prescribers.length > MOST_WITHOUT_SEARCH && (
        <SearchField
          label="Search by name or title"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Column role="radiogroup">
        {matches.slice(0, MOST_SHOWN).map(provider => (
          <RadioRow
            key={provider.id}
            title={provider.name}
            subtitle={provider.id === currentId ? 'Has it now' : provider.title}
            leading={<Avatar name={provider.name} size={40} />}
            checked={provider.id === chosenId}
            onChange={() => onChoose(provider)}
          />
        ))}
      </Column>
      {matches.length === 0 && (
        <Text color="muted">No prescriber matches. Check the spelling.</Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text color="muted">
          Search to find the other {matches.length - MOST_SHOWN}.
        </Text>
      )}
    </>
  );
};
