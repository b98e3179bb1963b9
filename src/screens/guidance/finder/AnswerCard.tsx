import type { Answer, Topic } from '@andante/contract/guidance/finder/steps';
import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Card } from '../../../components/Card';
import { RadioMark } from '../../../components/Choices';
import { type IconShape, IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import type { Tint } from '../../../styles/colors';
import { themedStyles } from '../../../styles/theme';

const TOPIC_LOOKS: Record<Topic, { icon: IconShape; tint: Tint }> = {
  periods: { icon: Droplet, tint: 'coral' },
  symptoms: { icon: Flame, tint: 'gold' },
  birthControl: { icon: Pill, tint: 'gynecology' },
  sex: { icon: Heart, tint: 'rose' },
  mind: { icon: Brain, tint: 'mental_health' },
  living: { icon: Sprout, tint: 'healthy_living' },
  checkup: { icon: Stethoscope, tint: 'sky' },
  coordinator: { icon: MessageCircle, tint: 'primary' },
};

interface Props {
  answer: Answer;
  checked: boolean;
  onPress(): void;
}

export const AnswerCard = ({ answer, checked, onPress }: Props) => {
  const styles = useStyles();

  return (
    <Touchable role="radio" aria-checked={checked} onPress={onPress}>
      <Card style={checked ? styles.checked : styles.resting}>
        <ListRow
          title={answer.title}
          subtitle={answer.detail}
          leading={answer.topic && <IconTile {...TOPIC_LOOKS[answer.topic]} />}
          trailing={<RadioMark checked={checked} />}
        />
      </Card>
    </Touchable>
  );
};

// The thicker border comes out of the padding, so that choosing moves nothing.
const useStyles = themedStyles(({ colors }) => ({
  resting: { paddingVertical: 5, paddingHorizontal: 15 },
  checked: {
    paddingVertical: 4,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
