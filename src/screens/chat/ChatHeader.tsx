import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import { logoMarkOnTealArt } from '../../assets/art/brand';
import { Art } from '../../components/Art';
import { Avatar } from '../../components/Avatar';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCatalog } from '../../network/catalog';
import { useCoordinatorName } from '../../network/chat';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useNow } from '../../shared/hooks/useNow';
import { GUTTER } from '../../styles/spacing';
import { themedStyles } from '../../styles/theme';
import {
  chatReopensAt,
  describeChatHours,
  describeReopening,
} from './chatHours';

const EmergencyBanner = () => {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint="Shows who to call"
      onPress={() => navigation.navigate('HelpNow')}
      style={styles.emergency}
    >
      <Text color="accentInk" centered>
        <Text variant="strong" color="accentInk">
          Not for emergencies
        </Text>{' '}
        — call&nbsp;local&nbsp;emergency&nbsp;services
      </Text>
    </Touchable>
  );
};

/** Who answers and when, above the emergency banner. */
export const ChatHeader = () => {
  const styles = useStyles();
  const now = useNow(30);
  const zone = useDeviceZone();
  const name = useCoordinatorName();
  const clinic = useCatalog().data?.clinic;
  const hours = clinic && describeChatHours(clinic, now);
  const reopensAt = clinic && chatReopensAt(clinic, now);

  return (
    <>
      <Row gap={12} style={styles.band}>
        {name ? (
          <Avatar name={name} size={46} tint="primary" onBand />
        ) : (
          <Art art={logoMarkOnTealArt} width={46} height={46} />
        )}
        <Column fill>
          <Row align="baseline" wrap style={styles.who}>
            <Text
              variant="subhead"
              role="heading"
              color="onBand"
              numberOfLines={2}
              style={styles.name}
            >
              {name ?? 'Your care coordinators'}
            </Text>
            {name ? <Text color="onBandMuted">Care coordinator</Text> : null}
          </Row>
          {hours ? <Text color="onBandMuted">{hours}</Text> : null}
        </Column>
      </Row>
      <EmergencyBanner />
      {reopensAt && (
        <View style={styles.away}>
          <IconLine icon={Moon} color="primaryInk" centered>
            Away now. Replies start {describeReopening(reopensAt, zone, now)}.
          </IconLine>
        </View>
      )}
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  band: {
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 10,
    backgroundColor: colors.band,
  },
  who: { rowGap: 0 },
  name: { flexShrink: 1 },
  emergency: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    backgroundColor: colors.accentSoft,
  },
  away: { padding: 8, backgroundColor: colors.primarySoft },
}));
