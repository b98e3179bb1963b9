import type { NoticeSubject } from '@andante/contract/notices';
import { SERVICES } from '@andante/contract/services';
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
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { formatMoment } from '../../utils/dates';
import { NOTICE_KINDS } from './noticeKinds';
import { openSubject } from './openSubject';

/** Home has its own place for visits, unread messages and open action items. */
const HEADLINES: Partial<Record<NoticeSubject['kind'], string>> = {
  opening: 'A time has opened',
  summary_ready: 'Your visit summary is ready',
  refill_update: 'Your refill has an update',
};

const useOpeningLine = (subject: NoticeSubject) => {
  const { data: catalog } = useCatalog();
  const deviceZone = useDeviceZone();
  if (subject.kind !== 'opening') {
    return null;
  }

  const { start, locationId } = subject.opening;
  const location = catalog?.locations.find(({ id }) => id === locationId);
  return `${SERVICES[subject.serviceId].name} · ${formatMoment(start, location?.timezone ?? deviceZone)}`;
};

const NoticeRow = ({
  id,
  subject,
  title,
}: {
  id: string;
  subject: NoticeSubject;
  title: string;
}) => {
  const navigation = useNavigation();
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
            subtitle={useOpeningLine(subject)}
            leading={
              <IconTile icon={NOTICE_KINDS[subject.kind].icon} tint="accent" />
            }
          />
        </Touchable>
      </Column>
      <IconButton
        icon={X}
        label={`Dismiss: ${title}`}
        onPress={() => read.mutate(id)}
      />
    </Row>
  );
};

/** What a member hasn't opened yet, whether or not the phone showed it. Draws nothing if there is none. */
export const UnreadNotices = () => {
  const { data: notices = [] } = useUnreadNotices();
  const rows = notices.flatMap(notice => {
    const title = HEADLINES[notice.subject.kind];
    return title
      ? [<NoticeRow key={notice.id} {...notice} title={title} />]
      : [];
  });

  return rows.length > 0 ? <ListCard>{rows}</ListCard> : null;
};
