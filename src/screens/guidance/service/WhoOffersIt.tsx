import type { Provider } from '@andante/contract/catalog';
import type { ServiceId } from '@andante/contract/services';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useCatalog } from '../../../network/catalog';
import {
  ProviderSheet,
  titleAndPronouns,
} from '../../common/booking/ProviderSheet';
import { Section } from '../Section';

/** The warning signs come next, so a large clinic's list must not bury them. */
const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

export const WhoOffersIt = ({ serviceId }: { serviceId: ServiceId }) => {
  const catalog = useCatalog().data;
  const [opened, setOpened] = useState<Provider | null>(null);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const providers = catalog?.providers.filter(provider =>
    provider.serviceIds.includes(serviceId),
  );
  if (!catalog || !providers?.length) {
    return null;
  }

  return (
    <Section title="Who offers it">
      <ListCard>
        {providers.slice(0, shown).map(provider => (
          <ListRow
            key={provider.id}
            title={provider.name}
            subtitle={titleAndPronouns(provider)}
            leading={<Avatar name={provider.name} />}
            onPress={() => setOpened(provider)}
          />
        ))}
      </ListCard>
      {providers.length > shown && (
        <Button
          title="Show more providers"
          variant="soft"
          compact
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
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
