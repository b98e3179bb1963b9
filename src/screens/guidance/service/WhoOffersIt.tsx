import type { Provider } from '@andante/contract/catalog';
import type { ServiceId } from '@andante/contract/services';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useCatalog } from '../../../network/catalog';
import {
  ProviderSheet,
  titleAndPronouns,
} from '../../common/booking/ProviderSheet';
import { Section } from '../Section';

export const WhoOffersIt = ({ serviceId }: { serviceId: ServiceId }) => {
  const catalog = useCatalog().data;
  const [opened, setOpened] = useState<Provider | null>(null);
  const providers = catalog?.providers.filter(provider =>
    provider.serviceIds.includes(serviceId),
  );
  if (!catalog || !providers?.length) {
    return null;
  }

  return (
    <Section title="Who offers it">
      <ListCard>
        {providers.map(provider => (
          <ListRow
            key={provider.id}
            title={provider.name}
            subtitle={titleAndPronouns(provider)}
            leading={<Avatar name={provider.name} />}
            onPress={() => setOpened(provider)}
          />
        ))}
      </ListCard>
      {opened && (
        <ProviderSheet
          catalog={catalog}
          provider={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </Section>
  );
};
