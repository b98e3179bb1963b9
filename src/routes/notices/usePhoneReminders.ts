import { NOTICE_TITLE } from '@andante/contract/notices';
import { remindersOf, reminderText } from '@andante/contract/reminders';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useEffect, useMemo } from 'react';
import { useNoticeSwitches } from '../../network/notices';
import { itemsOf } from '../../network/queryClient';
import { useVisits } from '../../network/visits';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useNotificationPermission } from '../../shared/hooks/useNotificationPermission';
import type { TimedBanner } from '../../shared/services/notifications.service';
import { useServices } from '../../shared/services/services';

// Android keeps 50 scheduled notifications, and each visit has two.
const MAX_VISITS = 20;

const remindersFor = (visits: Visit[], deviceZone: string): TimedBanner[] =>
  visits
    .filter(visit => visit.status === 'booked')
    .slice(0, MAX_VISITS)
    .flatMap(visit =>
      remindersOf(visit).map(({ id, at }) => ({
        id,
        at,
        title: NOTICE_TITLE,
        body: reminderText(visit.start, zoneOfVisit(visit, deviceZone)),
        target: { visitId: visit.id },
      })),
    );

/** Rebuilds the phone's reminders from the server's list of visits, and gives them, past ones included. */
export const usePhoneReminders = (): TimedBanner[] => {
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const { data: visits } = useVisits('upcoming');
  const isOn = useNoticeSwitches().data?.visit_reminder;
  const zone = useDeviceZone();

  // Until both have loaded, whatever is scheduled stays.
  const reminders = useMemo(() => {
    if (!visits || isOn === undefined) {
      return null;
    }
    return isOn ? remindersFor(itemsOf(visits), zone) : [];
  }, [visits, isOn, zone]);

  // iOS refuses a reminder set before permission was given, so a change of permission sets them again.
  useEffect(() => {
    if (reminders) {
      notifications.setReminders(reminders);
    }
  }, [notifications, reminders, permission]);

  return reminders ?? [];
};
