import { remindersAhead } from '@andante/contract/reminders';
import type { Visit } from '@andante/contract/visits';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { IconLine } from '../../components/IconLine';
import { SplitRow } from '../../components/Layout';
import { Link } from '../../components/Link';
import { useNoticeSwitches } from '../../network/notices';
import { useNotificationPermission } from '../../shared/hooks/useNotificationPermission';
import { useNow } from '../../shared/hooks/useNow';
import { useServices } from '../../shared/services/services';
import { countOf } from '../../utils/words';

/** Says which reminders a member's new booking has. The first time, it asks the phone's permission. */
export const RemindersLine = ({ visit }: { visit: Visit }) => {
  const { permissions } = useServices();
  const { permission, ask } = useNotificationPermission();
  const { data: switches } = useNoticeSwitches();
  const reminders = remindersAhead(visit, useNow(60));

  useEffect(() => {
    if (permission === 'unasked') {
      ask();
    }
  }, [permission, ask]);

  if (reminders.length === 0) {
    return null;
  }
  if (switches?.visit_reminder === false) {
    return (
      <IconLine icon={BellOff}>Reminders are off in your profile</IconLine>
    );
  }
  if (permission === 'refused') {
    return (
      <SplitRow
        end={
          <Link
            title="Settings"
            label="Open Settings"
            onPress={permissions.openSettings}
          />
        }
      >
        <IconLine icon={BellOff}>Reminders are off on this phone</IconLine>
      </SplitRow>
    );
  }

  const times = reminders
    .map(reminder => countOf(reminder.hoursBefore, 'hour'))
    .join(' and ');
  const noun = reminders.length === 1 ? 'Reminder' : 'Reminders';
  return (
    <IconLine icon={Bell}>
      {permission === 'allowed'
        ? `${noun} set: ${times} before`
        : `We can remind you ${times} before`}
    </IconLine>
  );
};
