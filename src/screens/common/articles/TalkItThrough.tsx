import { ageOn } from '@andante/contract/age';
import type { ServiceId } from '@andante/contract/services';
import { CategoryArch } from '../../../components/Arches';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useCatalog } from '../../../network/catalog';
import { useToday } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { formatPrice } from '../../../utils/words';
import { useStartBooking } from '../useStartBooking';

/** The visit that an article points to. Staff see it, and only a member can book from it. */
export const TalkItThrough = ({ serviceId }: { serviceId: ServiceId }) => {
  const { role, dateOfBirth } = useUser();
  const today = useToday();
  const startBooking = useStartBooking();
  const service = useCatalog().data?.services.find(
    ({ id }) => id === serviceId,
  );
  if (!service || (dateOfBirth && ageOn(dateOfBirth, today) < service.minAge)) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        title="Talk it through"
        subtitle={`${service.name} · ${service.durationMin}\u00A0min · ${formatPrice(service.priceCents)}`}
        leading={<CategoryArch category={service.category} size={44} />}
        onPress={
          role === 'member' ? () => startBooking({ serviceId }) : undefined
        }
      />
    </ListCard>
  );
};
