import Eye from 'lucide-react-native/icons/eye';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useWindowDimensions, View } from 'react-native';
import { Loading } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Tag } from '../../../components/Tag';
import { Pinned } from '../../../components/textScale';
import { radii } from '../../../styles/spacing';
import { darkTheme, FixedTheme, themedStyles } from '../../../styles/theme';
import { OwnVideo } from '../OwnVideo';
import type { OwnMedia } from '../session/useOwnMedia';

const SHARE_OF_SCREEN = 0.4;

export const CameraPreview = ({ media }: { media: OwnMedia }) => {
  const styles = useStyles();
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;

  return (
    <View style={[styles.frame, { height }]}>
      <FixedTheme value={darkTheme}>
        {media.opened ? <OwnVideo media={media} /> : <Loading />}
        <View style={styles.tag}>
          <Pinned>
            <Tag title="Only you can see this" icon={Eye} tint="plain" />
          </Pinned>
        </View>
        {!media.devices.isCameraOff && (
          <View style={styles.flip}>
            <IconButton
              icon={SwitchCamera}
              label="Flip camera"
              color="ink"
              ground="card"
              onPress={media.flipCamera}
            />
          </View>
        )}
      </FixedTheme>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: darkTheme.colors.neutral,
  },
  tag: { position: 'absolute', top: 12, left: 12 },
  flip: { position: 'absolute', right: 12, bottom: 12 },
}));
