import { ROLE_NAMES } from '@andante/contract/account';
import { STATE_NAMES } from '@andante/contract/states';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useUser } from '../../shared/hooks/useUser';
import { GUTTER } from '../../styles/spacing';
import { themedStyles, useTheme } from '../../styles/theme';

const LONG_NAME = 14;

export const ProfileBand = () => {
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const { role, preferredName, pronouns, state } = useUser();
  const details = [pronouns, state ? STATE_NAMES[state] : ROLE_NAMES[role]];

  return (
    <Row
      gap={14}
      wrap
      style={[styles.band, role === 'member' && styles.underHeader]}
    >
      <Row gap={14} style={styles.person}>
        <Avatar name={preferredName} size={64} tint="accent" onBand />
        <Column style={styles.names}>
          <Text
            variant={preferredName.length > LONG_NAME ? 'heading' : 'title'}
            role="heading"
            color="onBand"
          >
            {preferredName}
          </Text>
          <Text color="onBandMuted">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
      </Row>
      {role === 'member' && (
        <Button
          title="Edit"
          label="Edit profile"
          icon={Pencil}
          variant={isDark ? 'outline' : 'soft'}
          compact
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  band: {
    paddingHorizontal: GUTTER + 4,
    paddingVertical: 20,
    backgroundColor: colors.band,
  },
  underHeader: { paddingTop: 2 },
  // A long name keeps the whole line, and the button wraps under it.
  person: { flexGrow: 1, maxWidth: '100%' },
  names: { flexShrink: 1 },
}));
