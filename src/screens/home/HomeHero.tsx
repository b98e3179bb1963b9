import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import moment from 'moment-timezone';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { bandHomeArt } from '../../assets/art/brand';
import { Art } from '../../components/Art';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useNow } from '../../shared/hooks/useNow';
import { useUser } from '../../shared/hooks/useUser';
import { lightColors } from '../../styles/colors';
import { variantForName } from '../../styles/fonts';
import { GUTTER } from '../../styles/spacing';
import { themedStyles, useTheme } from '../../styles/theme';

/** In the drawing's own units. The card's top edge is the horizon that its sun rises over. */
const ART = { width: 390, height: 170, horizon: 66, sunWidth: 92 };

/** At full strength the hill glares against the dark band. */
const dimmedArt = bandHomeArt.replace(
  `fill="${lightColors.brand}"`,
  '$& opacity="0.4"',
);

const greetingAt = (hour: number) => {
  if (hour >= 17 || hour < 4) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
};

/** The greeting, with a card that sits on the band's hill. */
export const HomeHero = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const { preferredName } = useUser();
  const { width } = useWindowDimensions();
  const hour = moment.tz(useNow(60), useDeviceZone()).hour();
  const scale = width / ART.width;

  return (
    <>
      <View style={styles.band}>
        <Art
          art={isDark ? dimmedArt : bandHomeArt}
          width={width}
          height={ART.height * scale}
          style={[styles.art, { bottom: (ART.horizon - ART.height) * scale }]}
        />
        <Row gap={4} style={styles.bar}>
          <Row fill>
            <Logo />
          </Row>
          <IconButton
            icon={LifeBuoy}
            label="Emergency and crisis lines"
            color="onBand"
            onPress={() => navigation.navigate('HelpNow')}
          />
          <Touchable
            aria-label="Profile and settings"
            onPress={() => navigation.navigate('Profile')}
          >
            <Avatar name={preferredName} tint="accent" onBand />
          </Touchable>
        </Row>
        <Text
          variant={variantForName(preferredName)}
          role="heading"
          color="onBand"
          style={[styles.greeting, { paddingRight: ART.sunWidth * scale }]}
        >
          {greetingAt(hour)}, {preferredName}
        </Text>
      </View>
      <View style={styles.card}>{children}</View>
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  band: { backgroundColor: colors.band },
  art: { position: 'absolute', left: 0, backgroundColor: colors.band },
  bar: { paddingHorizontal: 20, paddingTop: 4 },
  greeting: { paddingLeft: 20, paddingTop: 12, paddingBottom: 22 },
  card: { gap: 12, paddingHorizontal: GUTTER, marginBottom: -4 },
}));
