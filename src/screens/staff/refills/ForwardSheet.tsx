import type { Provider } from '@andante/contract/catalog';
import { canPrescribeIn, type Refill } from '@andante/contract/refills';
import { STATE_NAMES } from '@andante/contract/states';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RadioRow } from '../../../components/Choices';
import { Column } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCatalog } from '../../../network/catalog';
import { useForwardRefill } from '../../../network/refills';

interface Props {
  refill: Refill;
  memberState: string;
  onClose(): void;
}

export const ForwardSheet = ({ refill, memberState, onClose }: Props) => {
  const catalog = useCatalog();
  const forward = useForwardRefill(refill.id);
  const [chosen, setChosen] = useState<Provider>();
  const stateName = STATE_NAMES[memberState];
  const prescribers =
    catalog.data?.providers.filter(provider =>
      canPrescribeIn(provider, memberState),
    ) ?? [];

  return (
    <Sheet
      title="Send to a prescriber"
      subtitle={refill.medicationName}
      onClose={onClose}
      footer={
        prescribers.length > 0 && (
          <>
            <ErrorNote error={forward.error} />
            <Button
              title={
                chosen ? `Send to ${chosen.shortName}` : 'Choose a prescriber'
              }
              disabled={!chosen}
              busy={forward.isPending}
              onPress={() =>
                chosen && forward.mutate(chosen.id, { onSuccess: onClose })
              }
            />
          </>
        )
      }
    >
      <QueryState query={catalog} compact>
        {() => (
          <Column role="radiogroup">
            <Text color="muted">
              {prescribers.length > 0
                ? `Licensed in ${stateName}`
                : `No prescriber here is licensed in ${stateName}. Let the member know in their thread.`}
            </Text>
            {prescribers.map(provider => (
              <RadioRow
                key={provider.id}
                title={provider.name}
                subtitle={
                  provider.id === refill.provider?.id
                    ? 'Has it now'
                    : provider.title
                }
                leading={<Avatar name={provider.name} size={40} />}
                checked={provider.id === chosen?.id}
                onChange={() => setChosen(provider)}
              />
            ))}
          </Column>
        )}
      </QueryState>
    </Sheet>
  );
};
