import type { Provider } from '@andante/contract/catalog';
import { canPrescribeIn, type Refill } from '@andante/contract/refills';
import { STATE_NAMES } from '@andante/contract/states';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ErrorNote } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCatalog } from '../../../network/catalog';
import { useCloseRefill, useForwardRefill } from '../../../network/refills';
import { PrescriberChoices } from './PrescriberChoices';

interface Props {
  refill: Refill;
  memberState: string;
  onClose(): void;
}

const CloseRequest = ({ refill, onClose }: Omit<Props, 'memberState'>) => {
  const closing = useCloseRefill(refill.id);

  return (
    <>
      <ErrorNote error={closing.error} />
      <Button
        title="Close this request"
        busy={closing.isPending}
        onPress={() => closing.mutate(undefined, { onSuccess: onClose })}
      />
    </>
  );
};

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
      title="Forward refill"
      subtitle={refill.medicationName}
      onClose={onClose}
      footer={
        prescribers.length > 0 ? (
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
        ) : (
          catalog.data && <CloseRequest refill={refill} onClose={onClose} />
        )
      }
    >
      <QueryState query={catalog} compact>
        {() =>
          prescribers.length > 0 ? (
            <>
              <Text color="muted">Licensed in {stateName}</Text>
              <PrescriberChoices
                prescribers={prescribers}
                currentId={refill.provider?.id}
                chosenId={chosen?.id}
                onChoose={setChosen}
              />
            </>
          ) : (
            <Text variant="reading">
              No prescriber here is licensed in {stateName}. Closing the request
              tells the member so, and where else to ask.
            </Text>
          )
        }
      </QueryState>
    </Sheet>
  );
};
