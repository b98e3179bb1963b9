import type { Service } from '@andante/contract/catalog';
import {
  category,
  CATEGORY_NAMES,
  type ServiceId,
} from '@andante/contract/services';
import { ListCard } from '../../../../components/Card';
import { Column } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { QueryState } from '../../../../components/QueryState';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Sheet } from '../../../../components/Sheet';
import { useCatalog } from '../../../../network/catalog';
import { formatPrice } from '../../../../utils/words';

interface Props {
  onChoose(serviceId: ServiceId): void;
  onClose(): void;
}

export const SuggestSheet = ({ onChoose, onClose }: Props) => {
  const catalog = useCatalog();

  const renderService = (service: Service) => (
    <ListRow
      key={service.id}
      title={service.name}
      value={formatPrice(service.priceCents)}
      onPress={() => {
        onClose();
        onChoose(service.id);
      }}
    />
  );

  return (
    <Sheet
      title="Suggest a visit"
      subtitle="Sends a card that opens its times."
      onClose={onClose}
    >
      <QueryState query={catalog} compact>
        {({ services }) =>
          category.options.map(name => {
            const offered = services.filter(
              service => service.category === name,
            );
            return (
              offered.length > 0 && (
                <Column key={name} gap={8}>
                  <SectionHeader title={CATEGORY_NAMES[name]} />
                  <ListCard>{offered.map(renderService)}</ListCard>
                </Column>
              )
            );
          })
        }
      </QueryState>
    </Sheet>
  );
};
