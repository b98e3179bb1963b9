import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { useTypists } from '../../../network/typing';
import { useUser } from '../../../shared/hooks/useUser';
import { firstNameOf } from '../../../utils/words';
import { THREAD_GUTTER } from './MessageList';

/** Who else is writing. To a coordinator a colleague stands out, so that nobody answers twice. */
export const TypingLine = ({ memberId }: { memberId: string }) => {
  const { role } = useUser();
  const typists = useTypists(memberId);

  return (
    typists.length > 0 && (
      <Row wrap style={styles.line}>
        {typists.map(({ id, name }) => {
          const isColleague = role === 'coordinator' && id !== memberId;
          return (
            <Tag
              key={id}
              icon={PencilLine}
              tint={isColleague ? 'accent' : 'plain'}
              title={`${firstNameOf(name)} is ${isColleague ? 'replying' : 'typing'}…`}
            />
          );
        })}
      </Row>
    )
  );
};

const styles = StyleSheet.create({
  line: { paddingHorizontal: THREAD_GUTTER, paddingBottom: 8 },
});
