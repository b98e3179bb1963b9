import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { ListScreen } from '../../../components/ListScreen';
import { useChartMembers } from '../../../network/chart';
import { itemsOf } from '../../../network/queryClient';
import { useDebounced } from '../../../shared/hooks/useDebounced';
import { formatFullDay } from '../../../utils/dates';

export const MembersScreen = () => {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const members = useChartMembers(search);

  return (
    <ListScreen
      header={
        <Header title="Your members">
          <SearchField
            onBand
            label="Search by name"
            value={typed}
            onChangeText={setTyped}
          />
        </Header>
      }
      query={members}
      items={itemsOf(members.data)}
      gap={8}
      renderItem={({ id, name, pronouns, dateOfBirth }) => (
        <ListCard>
          <ListRow
            leading={<Avatar name={name} />}
            title={pronouns ? `${name} · ${pronouns}` : name}
            subtitle={`Born ${formatFullDay(dateOfBirth)}`}
            onPress={() => navigation.navigate('Chart', { memberId: id })}
          />
        </ListCard>
      )}
      empty={
        <EmptyState
          art={emptyRecordsArt}
          title={search ? 'Nobody by that name' : 'No members yet'}
          message="Members appear here, by their preferred name, once they book a visit with you."
        />
      }
    />
  );
};
