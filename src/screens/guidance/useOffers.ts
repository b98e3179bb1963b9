import type { Opening } from '@andante/contract/booking';
import type { Service } from '@andante/contract/catalog';
import { SERVICE_PAGES } from '@andante/contract/guidance/servicePages';
import { MODE_NAMES, type ServiceId } from '@andante/contract/services';
import { useCatalog } from '../../network/catalog';
import { useNextOpenings } from '../../network/nextOpenings';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useMemberAge } from '../../shared/hooks/useMemberAge';
import { useNow } from '../../shared/hooks/useNow';
import { formatNearMoment, zoneAbbreviation } from '../../utils/dates';
import type { BookingFor } from '../common/booking/bookingParams';
import { whoAndWhere } from '../common/booking/whoAndWhere';

export interface OfferedOpening {
  opening: Opening;
  /** "Tomorrow at 10:00 AM EST" */
  when: string;
  /** "Alder House · Dr. Okafor" */
  whereAndWho: string;
}

/** A service as this clinic offers it to this member. */
export interface Offer {
  service: Service;
  isTooYoung: boolean;
  /** The first in each mode, soonest first. Undefined until loaded. */
  openings?: OfferedOpening[];
}

export const useOffers = (forMember?: BookingFor) => {
  const catalog = useCatalog();
  const nextOpenings = useNextOpenings(forMember);
  const age = useMemberAge();
  const deviceZone = useDeviceZone();
  const now = useNow(60);

  const describe = (opening: Opening): OfferedOpening => {
    const { provider, location } = whoAndWhere(catalog.data, opening);
    const zone = location?.timezone ?? deviceZone;
    const when = `${formatNearMoment(opening.start, zone, now)} ${zoneAbbreviation(opening.start, zone)}`;
    const whereAndWho = [
      location?.name ?? MODE_NAMES.virtual,
      provider?.shortName,
    ]
      .filter(Boolean)
      .join(' · ');

    return { opening, when, whereAndWho };
  };

  // A shortcut to video would sell it to people who need a swab or a sample.
  const openingsOf = (id: ServiceId) =>
    nextOpenings.data
      ?.filter(opening => opening.serviceId === id)
      .filter(
        opening =>
          opening.mode === 'in_person' || !SERVICE_PAGES[id].bestInPerson,
      )
      .map(({ serviceId, ...opening }) => describe(opening));

  /** Undefined if the clinic doesn't offer it. */
  const offerOf = (id: ServiceId): Offer | undefined => {
    const service = catalog.data?.services.find(offered => offered.id === id);

    return (
      service && {
        service,
        isTooYoung: age !== null && age < service.minAge,
        openings: openingsOf(id),
      }
    );
  };

  return { catalog, nextOpenings, offerOf };
};

export type Offers = ReturnType<typeof useOffers>;
