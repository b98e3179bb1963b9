import {
  MAX_SEARCH_DAYS,
  type Opening,
  type SlotQuery,
} from '@andante/contract/booking';
import type { Mode } from '@andante/contract/services';
import { STATE_NAMES } from '@andante/contract/states';
import { dayIn } from '@andante/contract/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { emptyOpeningsArt } from '../../../assets/art/scenes';
import { Button, ButtonRow } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { SceneArt } from '../../../components/SceneArt';
import { Text } from '../../../components/Text';
import { useCoordinatorFirstName } from '../../../network/chat';
import { useToday } from '../../../shared/hooks/useNow';
import { formatMoment } from '../../../utils/dates';
import { whoAndWhere } from '../../common/booking/whoAndWhere';
import { useOpenChat } from '../../common/useOpenTab';
import { WatchButton } from '../alerts/WatchButton';
import type { Booking } from '../BookingGate';
import { type Filters, providersFor, rangeFrom, WEEK_DAYS } from './filters';

interface Props {
  booking: Booking;
  modes: Mode[];
  search: SlotQuery;
  nextOpening: Opening | null;
  onChange(change: Partial<Filters>): void;
}

const MessageButton = ({ serviceName }: { serviceName: string }) => {
  const coordinator = useCoordinatorFirstName();
  const openChat = useOpenChat();

  return (
    <Button
      fill
      title={`Message ${coordinator ?? 'us'}`}
      variant="soft"
      onPress={() => openChat(`I can’t find a time for ${serviceName}. `)}
    />
  );
};

const NextOpening = ({ booking, search, nextOpening, onChange }: Props) => {
  const today = useToday();
  if (!nextOpening) {
    return null;
  }

  const { location } = whoAndWhere(booking.catalog, nextOpening);
  const zone = location?.timezone ?? search.zone;
  return (
    <ListCard>
      <ListRow
        title={location ? `Next at ${location.name}` : 'Next opening'}
        subtitle={formatMoment(nextOpening.start, zone)}
        leading={<IconTile icon={CalendarClock} tint="accent" />}
        onPress={() =>
          onChange(rangeFrom(dayIn(nextOpening.start, zone), WEEK_DAYS, today))
        }
      />
    </ListCard>
  );
};

export const NoOpenings = (props: Props) => {
  const { booking, modes, search, onChange } = props;
  const widest = rangeFrom(search.from, MAX_SEARCH_DAYS, useToday());
  const isMember = search.memberId === undefined;
  const isUnlicensed =
    search.mode === 'virtual' && providersFor(booking, search).length === 0;

  return (
    <>
      <Column gap={8} align="center">
        <SceneArt art={emptyOpeningsArt} />
        <Text variant="heading" role="heading" centered>
          No openings match — widen dates or message your coordinator.
        </Text>
      </Column>
      {isUnlicensed && (
        <Note icon={MapPin} tint="accent">
          Nobody who offers this visit is licensed in{' '}
          {STATE_NAMES[search.state]} yet, so it can’t be joined from there.
        </Note>
      )}
      <NextOpening {...props} />
      <Column gap={8}>
        {isMember && <WatchButton search={search} />}
        <ButtonRow>
          {isUnlicensed && modes.includes('in_person') && (
            <Button
              fill
              title="Go in person"
              variant="soft"
              onPress={() => onChange({ mode: 'in_person' })}
            />
          )}
          {!isUnlicensed && widest.to > search.to && (
            <Button
              fill
              title="Widen dates"
              variant="soft"
              onPress={() => onChange(widest)}
            />
          )}
          {isMember && <MessageButton serviceName={booking.service.name} />}
        </ButtonRow>
      </Column>
    </>
  );
};
