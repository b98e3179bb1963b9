import type { ServiceId } from '@andante/contract/services';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useCatalog } from '../../../network/catalog';
import { Section } from '../Section';

export const WhoOffersIt = ({ serviceId }: { serviceId: ServiceId }) => {
  const catalog = useCatalog();
  const providers = catalog.data?.providers.filter(provider =>
    provider.serviceIds.includes(serviceId),
  );
  if (!providers?.length) {
    return null;
  }

  return (
    <Section title="Who offers it">
      <ListCard>
        {providers.map(provider => (
          <ListRow
            key={provider.id}
            title={provider.name}
            subtitle={[provider.title, provider.pronouns]
              .filter(Boolean)
              .join(' · ')}
            leading={<Avatar name={provider.name} />}
          />
        ))}
      </ListCard>
    </Section>
  );
};
