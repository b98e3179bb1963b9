import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { bandHillsArt } from '../assets/art/brand';
import { GUTTER, TOUCH_TARGET } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { Art } from './Art';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Enough for the longest name, while large text can't fill the screen. */
const MAX_LINES = 3;

interface Titles {
  title: string;
  subtitle?: string;
}

interface Props extends Titles {
  /** A cross in place of the arrow, for a form. */
  closes?: boolean;
  onBack?(): void;
  action?: ReactNode;
  /** More of the band, under the title. */
  children?: ReactNode;
}

/** The pinned band of a pushed screen. */
export const Header = ({
  title,
  subtitle,
  closes,
  onBack,
  action,
  children,
}: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.band}>
      <Row gap={4} style={styles.bar}>
        <IconButton
          icon={closes ? X : ChevronLeft}
          label={closes ? 'Close' : 'Back'}
          color="onBand"
          onPress={onBack ?? navigation.goBack}
        />
        <Column fill>
          <Text
            variant="subhead"
            role="heading"
            color="onBand"
            centered
            numberOfLines={MAX_LINES}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              color="onBandMuted"
              centered
              numberOfLines={MAX_LINES}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <View style={styles.action}>{action}</View>
      </Row>
      {children ? <View style={styles.more}>{children}</View> : null}
    </View>
  );
};

/** The band at the top of a tab, with its hill edge. It scrolls away. */
export const HillHeader = ({ title, subtitle }: Titles) => {
  const styles = useStyles();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.band, styles.hills, { paddingRight: width * 0.26 }]}>
      <Art
        art={bandHillsArt}
        width={width}
        height={(width * 96) / 390}
        fit="xMidYMax slice"
        style={styles.hillArt}
      />
      <Text variant="title" color="onBand">
        {title}
      </Text>
      {subtitle ? <Text color="onBandMuted">{subtitle}</Text> : null}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  band: { backgroundColor: colors.band },
  bar: { minHeight: 52, paddingHorizontal: 8, paddingVertical: 4 },
  subtitle: { marginBottom: 6 },
  action: { minWidth: TOUCH_TARGET },
  more: { paddingHorizontal: GUTTER, paddingBottom: 14, gap: 8 },
  hills: {
    minHeight: 103,
    paddingTop: 8,
    paddingLeft: 20,
    paddingBottom: 38,
    gap: 2,
    overflow: 'hidden',
  },
  hillArt: { position: 'absolute', left: 0, bottom: -1 },
}));
