import { BOOK_AHEAD_DAYS } from '@andante/contract/booking';
import {
  NOT_OFFERED_ADVICE,
  SERVICE_PAGES,
} from '@andante/contract/guidance/servicePages';
import { MODE_NAMES } from '@andante/contract/services';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/Card';
import { Icon, IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Note } from '../../../components/Note';
import { NotLoaded } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { MODE_ICONS } from '../modeIcons';
import type { OfferedOpening } from '../useOffers';
import type { ServiceBooking } from './useServiceBooking';

interface RowProps extends OfferedOpening {
  title: string;
  videoLimit?: string;
  onPress(): void;
}

const OpeningRow = ({
  title,
  opening,
  when,
  whereAndWho,
  videoLimit,
  onPress,
}: RowProps) => (
  <Touchable onPress={onPress}>
    <Row gap={12} style={styles.row}>
      <IconTile icon={MODE_ICONS[opening.mode]} tint="accent" />
      <Column fill>
        <Text variant="caption" color="muted">
          {title}
        </Text>
        <Text variant="label" color="primaryInk">
          {when}
        </Text>
        <Text color="muted">{whereAndWho}</Text>
        {videoLimit && opening.mode === 'virtual' ? (
          <Text color="accentInk">{videoLimit}</Text>
        ) : null}
      </Column>
      <Icon icon={ChevronRight} />
    </Row>
  </Touchable>
);

/** The soonest times, one tap from Confirm, or why there are none. */
export const Availability = ({ booking }: { booking: ServiceBooking }) => {
  const isOnline = useIsOnline();
  const { serviceId, catalog, nextOpenings, offer, openings, book } = booking;

  if (!catalog.data) {
    return <NotLoaded query={catalog} compact />;
  }
  if (!offer) {
    return (
      <Note
        icon={Info}
        tint="accent"
        title="We don’t offer this visit right now"
      >
        {NOT_OFFERED_ADVICE}
      </Note>
    );
  }
  if (offer.isTooYoung) {
    return (
      <Note
        icon={Info}
        tint="accent"
        title={`This visit is for ages ${offer.service.minAge} and up`}
      >
        Your coordinator can help you find care that fits.
      </Note>
    );
  }
  if (!isOnline) {
    return null;
  }
  if (!openings) {
    return <NotLoaded query={nextOpenings} compact />;
  }
  if (openings.length === 0) {
    return (
      <Note
        icon={Info}
        tint="accent"
        title={`Nothing open in the next ${BOOK_AHEAD_DAYS} days`}
      >
        Choose See times to change the filters, or to be told when a time opens.
      </Note>
    );
  }

  return (
    <ListCard>
      {openings.map((offered, index) => (
        <OpeningRow
          key={offered.opening.mode}
          {...offered}
          title={
            index === 0
              ? 'Soonest opening'
              : `Soonest ${MODE_NAMES[offered.opening.mode].toLowerCase()}`
          }
          videoLimit={SERVICE_PAGES[serviceId].videoLimit}
          onPress={() => book(offered.opening)}
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
