import type { ServiceId } from '@andante/contract/services';
import { CategoryArch } from '../../../components/Arches';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useCatalog } from '../../../network/catalog';
import { useMemberAge } from '../../../shared/hooks/useMemberAge';
import { useIsMember } from '../../../shared/hooks/useUser';
import { formatPrice } from '../../../utils/words';
import { useStartBooking } from '../booking/useStartBooking';

/** The visit that an article points to. Staff see it, and only a member can book from it. */
export const TalkItThrough = ({ serviceId }: { serviceId: ServiceId }) => {
  const isMember = useIsMember();
  const age = useMemberAge();
  const startBooking = useStartBooking();
  const service = useCatalog().data?.services.find(
    ({ id }) => id === serviceId,
  );
  if (!service || (age !== null && age < service.minAge)) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        title="Talk it through"
        subtitle={`${service.name} · ${service.durationMin}\u00A0min · ${formatPrice(service.priceCents)}`}
        leading={<CategoryArch category={service.category} size={44} />}
        onPress={isMember ? () => startBooking({ serviceId }) : undefined}
      />
    </ListCard>
  );
};
