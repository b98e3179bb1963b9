import type {
  Notice,
  NoticeKind,
  NoticeSubject,
} from '@andante/contract/notices';
import { SERVICES } from '@andante/contract/services';
import { dayIn } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useCatalog } from '../../network/catalog';
import { useReadNotice, useUnreadNotices } from '../../network/notices';
import { useDeviceZone, useIsOnline } from '../../shared/hooks/useDevice';
import { formatDay, formatMoment } from '../../utils/dates';
import { whoAndWhere } from '../common/booking/whoAndWhere';
import { NOTICE_KINDS } from '../common/notices/noticeKinds';
import { openSubject } from '../common/notices/openSubject';
import { useMyVisits } from '../common/visit/useMyVisits';

/** Home has its own places for the next visit, unread messages and open action items. */
const HEADLINES: Partial<Record<NoticeKind, string>> = {
  opening: 'A time has opened',
  visit_changed: 'A visit has an update',
  summary_ready: 'Your summary is ready',
  refill_update: 'Your refill has an update',
};

const useDetail = (subject: NoticeSubject, visit?: Visit) => {
  const { data: catalog } = useCatalog();
  const deviceZone = useDeviceZone();

  if (subject.kind === 'opening') {
    const { start } = subject.opening;
    const { location } = whoAndWhere(catalog, subject.opening);
    return `${SERVICES[subject.serviceId].name} · ${formatMoment(start, location?.timezone ?? deviceZone)}`;
  }
  return (
    visit &&
    `${visit.service.name} · ${formatDay(dayIn(visit.start, zoneOfVisit(visit, deviceZone)))}`
  );
};

const NoticeRow = ({
  id,
  subject,
  title,
  visit,
}: Notice & { title: string; visit?: Visit }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const detail = useDetail(subject, visit);
  const read = useReadNotice();

  const open = () => {
    read.mutate(id);
    openSubject(navigation, subject, 'member');
  };

  return (
    <Row gap={0}>
      <Column fill>
        <Touchable onPress={open}>
          <ListRow
            title={title}
            subtitle={detail}
            leading={
              <IconTile icon={NOTICE_KINDS[subject.kind].icon} tint="accent" />
            }
          />
        </Touchable>
      </Column>
      <IconButton
        icon={X}
        label={`Dismiss: ${title}`}
        disabled={!isOnline}
        onPress={() => read.mutate(id)}
      />
    </Row>
  );
};

/** What a member hasn't opened yet, whether or not the phone showed it. Draws nothing if there is none. */
export const UnreadNotices = () => {
  const { data: notices = [] } = useUnreadNotices();
  const { upcoming, past } = useMyVisits();
  const visits = [...upcoming.visits, ...past.visits];

  const rows = notices.flatMap(({ id, subject }) => {
    const title = HEADLINES[subject.kind];
    const visit = visits.find(
      one => 'visitId' in subject && one.id === subject.visitId,
    );
    const hasOwnCard =
      subject.kind === 'visit_changed' && visit?.hasUnseenChange;

    return title && !hasOwnCard ? [{ id, subject, title, visit }] : [];
  });

  return (
    rows.length > 0 && (
      <ListCard>
        {rows.map(row => (
          <NoticeRow key={row.id} {...row} />
        ))}
      </ListCard>
    )
  );
};
