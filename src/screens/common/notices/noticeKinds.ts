import type { NoticeKind } from '@andante/contract/notices';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import type { IconShape } from '../../../components/Icon';

export const NOTICE_KINDS: Record<
  NoticeKind,
  { title: string; icon: IconShape }
> = {
  visit_reminder: { title: 'Visit reminders', icon: Bell },
  visit_changed: { title: 'Changes to a visit', icon: CalendarClock },
  opening: { title: 'Openings you asked about', icon: CalendarPlus },
  summary_ready: { title: 'After-visit summaries', icon: FileText },
  chat_message: { title: 'Chat messages', icon: MessageCircle },
  action_item: { title: 'New action items', icon: CircleCheck },
  refill_update: { title: 'Refill updates', icon: Pill },
};
