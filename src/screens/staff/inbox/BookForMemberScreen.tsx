import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { MemberSearch } from './MemberSearch';
import { useBookFor } from './useBookFor';

export const BookForMemberScreen = () => {
  const bookFor = useBookFor();

  return (
    <MemberSearch
      title="Book for a member"
      subtitle="Search for anyone not listed"
      view="all"
      empty={
        <EmptyState
          title="Who is it for?"
          message="Search for any member by name or email."
        />
      }
      renderRow={member => (
        <ListRow
          title={member.name}
          subtitle={member.email}
          leading={<Avatar name={member.name} />}
          onPress={() => bookFor(member)}
        />
      )}
    />
  );
};
