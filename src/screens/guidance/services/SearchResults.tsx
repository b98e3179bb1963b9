import { searchCare } from '@andante/contract/guidance/search/searchCare';
import { NOT_OFFERED_ADVICE } from '@andante/contract/guidance/servicePages';
import { SERVICES } from '@andante/contract/services';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { NotLoaded } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { countOf } from '../../../utils/words';
import type { BookingFor } from '../../common/booking/bookingParams';
import { AskCoordinatorButton } from '../AskCoordinatorButton';
import { UrgentCard } from '../urgent/UrgentCard';
import type { Offers } from '../useOffers';
import { FinderCard } from './FinderCard';
import { ServiceList } from './ServiceList';

const NotOfferedCard = ({
  title,
  advice,
}: {
  title: string;
  advice: string;
}) => (
  <Card>
    <SectionHeader title={title} />
    <Text variant="reading" color="muted">
      {advice}
    </Text>
    <AskCoordinatorButton />
  </Card>
);

interface Props {
  text: string;
  offers: Offers;
  forMember?: BookingFor;
}

/** Urgent advice comes first, and needs no catalog, so it shows even when nothing has loaded. */
export const SearchResults = ({
  text,
  offers: { catalog, offerOf },
  forMember,
}: Props) => {
  const { urgent, elsewhere, services } = searchCare(text);
  const offered = services.flatMap(id => offerOf(id) ?? []);
  const [bestMatch] = services;
  const foundNothing = urgent.length + elsewhere.length + services.length === 0;

  return (
    <>
      {urgent.map(id => (
        <UrgentCard key={id} id={id} />
      ))}
      {elsewhere.map(({ title, advice }) => (
        <NotOfferedCard key={title} title={title} advice={advice} />
      ))}
      {bestMatch && !catalog.data && <NotLoaded query={catalog} compact />}
      {bestMatch && catalog.data && !offerOf(bestMatch) && (
        <NotOfferedCard
          title={`We don’t offer “${SERVICES[bestMatch].name}” right now`}
          advice={NOT_OFFERED_ADVICE}
        />
      )}
      {offered.length > 0 && (
        <>
          <AnnouncedText variant="strong" color="muted">
            {urgent.length > 0
              ? 'For afterward'
              : `${countOf(offered.length, 'visit')} that may fit`}
          </AnnouncedText>
          <ServiceList offers={offered} forMember={forMember} />
        </>
      )}
      {foundNothing && (
        <EmptyState
          title="No visits match"
          message="Try a simpler word, such as “cramps.”"
        >
          <AskCoordinatorButton />
        </EmptyState>
      )}
      {!forMember && urgent.length === 0 && <FinderCard />}
    </>
  );
};
