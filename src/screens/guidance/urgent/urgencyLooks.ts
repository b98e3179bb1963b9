import type { Urgency } from '@andante/contract/guidance/urgentNeeds';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hospital from 'lucide-react-native/icons/hospital';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';
import type { IconShape } from '../../../components/Icon';
import type { Tint } from '../../../styles/colors';

export const URGENCY_LOOKS: Record<Urgency, { icon: IconShape; tint: Tint }> = {
  ambulance: { icon: Siren, tint: 'danger' },
  crisis: { icon: HeartHandshake, tint: 'mental_health' },
  emergencyRoom: { icon: Hospital, tint: 'danger' },
  deadline: { icon: Timer, tint: 'accent' },
  today: { icon: Stethoscope, tint: 'accent' },
};
