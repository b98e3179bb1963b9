import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  ActivityIndicator,
  Image,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { usePhoto } from '../../../network/photos';
import { useIsCovered } from '../../../shared/hooks/useIsCovered';
import { GUTTER, radii } from '../../../styles/spacing';
import { themedStyles, useTheme } from '../../../styles/theme';

const MAX_ZOOM = 4;

interface Props {
  photoId: string;
  label: string;
}

interface Size {
  width: number;
  height: number;
}

/** Shows the small copy until the large one has come. */
const FullScreenPhoto = ({
  photoId,
  label,
  smallUri,
  onClose,
}: Props & { smallUri: string; onClose(): void }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const { data: uri = smallUri } = usePhoto(photoId, 'large');

  return (
    <Modal
      visible={!isCovered}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScrollView
        maximumZoomScale={MAX_ZOOM}
        style={styles.stage}
        contentContainerStyle={styles.fill}
      >
        <Image
          alt={label}
          source={{ uri }}
          resizeMode="contain"
          style={styles.fill}
        />
      </ScrollView>
      <View style={[styles.close, { top: insets.top + 8 }]}>
        <IconButton
          icon={X}
          label="Close photo"
          color="ink"
          ground="card"
          onPress={onClose}
        />
      </View>
    </Modal>
  );
};

/** A sent photo. A tap opens it full screen, or tries again if it didn't load. */
export const Photo = ({ photoId, label, width, height }: Props & Size) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isFetching, refetch } = usePhoto(photoId, 'small');
  const [isOpen, setIsOpen] = useState(false);
  const frame = [styles.frame, { width, height }];

  if (!uri) {
    return (
      <Touchable
        aria-label={`${label}, ${isFetching ? 'loading' : 'not loaded. Try again'}`}
        disabled={isFetching}
        onPress={() => refetch()}
        style={frame}
      >
        {isFetching ? (
          <ActivityIndicator color={colors.muted} />
        ) : (
          <Icon icon={RefreshCw} color="primaryInk" />
        )}
      </Touchable>
    );
  }

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={frame}
      >
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      </Touchable>
      {isOpen && (
        <FullScreenPhoto
          photoId={photoId}
          label={label}
          smallUri={uri}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** A picked photo that is still on the phone. The icon shows through if its file can't be drawn. */
export const LocalPhoto = ({ uri, ...size }: Size & { uri: string }) => {
  const styles = useStyles();

  return (
    <View style={[styles.frame, size]}>
      <Icon icon={ImageOff} />
      <Image
        alt="Your photo"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.neutral,
  },
  stage: { backgroundColor: colors.callGround },
  fill: { flex: 1 },
  close: { position: 'absolute', right: GUTTER },
}));
