import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../styles/spacing';
import { useTheme } from '../../../styles/theme';
import type { OwnMedia } from '../session/useOwnMedia';

const LOOKS = {
  plain: { ground: 'neutral', ink: 'ink' },
  switchedOff: { ground: 'ink', ink: 'callGround' },
  selected: { ground: 'primary', ink: 'onPrimary' },
  leave: { ground: 'callEnd', ink: 'onBand' },
} as const;

interface ControlProps {
  title: string;
  label?: string;
  icon: IconShape;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  onPress(): void;
}

const Control = ({
  title,
  label,
  icon,
  look = 'plain',
  disabled,
  onPress,
}: ControlProps) => {
  const { colors } = useTheme();
  const { ground, ink } = LOOKS[look];

  return (
    <Touchable
      aria-label={label ?? title}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.control, disabled && styles.disabled]}
    >
      <View style={[styles.key, { backgroundColor: colors[ground] }]}>
        <Icon icon={icon} size={24} color={ink} />
      </View>
      <Text variant="caption" centered maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Touchable>
  );
};

interface Props {
  media: OwnMedia;
  leaveTitle: string;
  showsTopics: boolean;
  onToggleTopics(): void;
}

export const CallControls = ({
  media,
  leaveTitle,
  showsTopics,
  onToggleTopics,
}: Props) => {
  const navigation = useNavigation();
  const { isMuted, isCameraOff } = media.devices;

  return (
    <Row gap={4} align="flex-start" style={styles.controls}>
      <Control
        title={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? MicOff : Mic}
        look={isMuted ? 'switchedOff' : 'plain'}
        onPress={media.toggleMute}
      />
      <Control
        title="Camera"
        label={isCameraOff ? 'Turn camera on' : 'Turn camera off'}
        icon={isCameraOff ? VideoOff : Video}
        look={isCameraOff ? 'switchedOff' : 'plain'}
        disabled={media.opened?.camera !== 'ready'}
        onPress={media.toggleCamera}
      />
      <Control
        title="Flip"
        label="Flip camera"
        icon={SwitchCamera}
        disabled={isCameraOff}
        onPress={media.flipCamera}
      />
      <Control
        title="Topics"
        label={showsTopics ? 'Hide topics' : 'Show topics'}
        icon={ListChecks}
        look={showsTopics ? 'selected' : 'plain'}
        onPress={onToggleTopics}
      />
      <Control
        title={leaveTitle}
        icon={PhoneOff}
        look="leave"
        onPress={navigation.goBack}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  controls: { paddingTop: 14, paddingBottom: 10, paddingHorizontal: 12 },
  control: { flex: 1, alignItems: 'center', gap: 4 },
  key: {
    width: '100%',
    maxWidth: 58,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.callControl,
  },
  disabled: { opacity: 0.4 },
});
