import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { logoMarkArt } from '../../assets/art/brand';
import { Art } from '../../components/Art';
import { ListCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useUser } from '../../shared/hooks/useUser';
import { useServices } from '../../shared/services/services';
import { SMALL_BOX_SCALE } from '../../styles/fonts';
import { Group } from './Group';
import { NotificationSettings } from './NotificationSettings';
import { ProfileBand } from './ProfileBand';
import {
  CareGroup,
  MemberAccountGroup,
  SafetyGroup,
  StaffAccountGroup,
} from './ProfileGroups';
import { SignOutSheet } from './SignOutSheet';

const AppVersion = () => (
  <Column>
    <Row gap={6} justify="center" wrap>
      <Art art={logoMarkArt} width={28} height={28} />
      <Text color="muted" maxFontSizeMultiplier={SMALL_BOX_SCALE}>
        Andante · Care at your pace
      </Text>
    </Row>
    <Text variant="caption" color="muted" centered>
      Version {useServices().device.appVersion}
    </Text>
  </Column>
);

/** Members open it from Home. For staff it is a tab, so it has no way back. */
export const ProfileScreen = () => {
  const navigation = useNavigation();
  const { role } = useUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isMember = role === 'member';

  return (
    <Screen
      header={isMember && <Header title="Profile & Settings" />}
      hero={<ProfileBand />}
    >
      {isMember ? <MemberAccountGroup /> : <StaffAccountGroup />}
      {(isMember || role === 'provider') && (
        <Group title="Notifications">
          <NotificationSettings />
        </Group>
      )}
      {isMember && <CareGroup />}
      <SafetyGroup />
      <ListCard>
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={false}
          onPress={() => setIsSigningOut(true)}
        />
        {isMember && (
          <ListRow
            icon={Trash}
            title="Delete account"
            danger
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListCard>
      <AppVersion />
      {isSigningOut && (
        <SignOutSheet
          title="Sign out of this phone?"
          message="This erases everything Andante has saved here, including any PIN and reminders. Your account stays as it is."
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </Screen>
  );
};
