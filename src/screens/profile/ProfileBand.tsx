import { ROLE_NAMES } from '@andante/contract/account';
import { STATE_NAMES } from '@andante/contract/states';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useUser } from '../../shared/hooks/useUser';
import { variantForName } from '../../styles/fonts';
import { GUTTER } from '../../styles/spacing';
import { themedStyles, useTheme } from '../../styles/theme';

export const ProfileBand = () => {
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const { role, preferredName, pronouns, state } = useUser();
  const details = [pronouns, state ? STATE_NAMES[state] : ROLE_NAMES[role]];

  return (
    <Row
      gap={14}
      style={[styles.band, role === 'member' && styles.underHeader]}
    >
      <Avatar name={preferredName} size={64} tint="accent" onBand />
      <Row fill wrap justify="space-between">
        <Column style={styles.words}>
          <Text
            variant={variantForName(preferredName)}
            role="heading"
            color="onBand"
          >
            {preferredName}
          </Text>
          <Text color="onBandMuted">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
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
  words: { flexShrink: 1 },
}));
