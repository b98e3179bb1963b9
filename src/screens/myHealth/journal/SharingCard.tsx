import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/Choices';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface Props {
  value: boolean;
  onChange(isShared: boolean): void;
  /** Takes the place of the words on who can read the entry, until those are true. */
  pending?: ReactNode;
}

export const SharingCard = ({ value, onChange, pending }: Props) => (
  <Card style={styles.card}>
    <SwitchRow
      leading={<IconTile icon={UsersRound} />}
      title="Share with my care team"
      checked={value}
      onChange={onChange}
    />
    {pending || (
      <Text color="muted">
        {value
          ? 'Your providers can read this entry. Turn sharing off to keep it just for you.'
          : 'With sharing off, your providers don’t see this entry or its mood.'}
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({ card: { paddingTop: 6, gap: 0 } });
