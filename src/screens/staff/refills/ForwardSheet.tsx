import { canPrescribeIn, type Refill } from '@andante/contract/refills';
import { STATE_NAMES } from '@andante/contract/states';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ErrorNote } from '../../../components/Note';
import { OptionSheet } from '../../../components/OptionSheet';
import { NotLoaded } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useCatalog } from '../../../network/catalog';
import { useCloseRefill, useForwardRefill } from '../../../network/refills';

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
  const [chosenId, setChosenId] = useState<string>();
  const stateName = STATE_NAMES[memberState];
  const prescribers =
    catalog.data?.providers.filter(provider =>
      canPrescribeIn(provider, memberState),
    ) ?? [];
  const chosen = prescribers.find(({ id }) => id === chosenId);

  return (
    <OptionSheet<string>
      title="Forward refill"
      subtitle={`${refill.medicationName} · ${stateName}`}
      options={prescribers.map(({ id, name, title }) => ({
        value: id,
        title: name,
        subtitle: id === refill.provider?.id ? 'Has it now' : title,
        leading: <Avatar name={name} size={40} />,
      }))}
      value={chosenId}
      staysOpen
      onChoose={setChosenId}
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
      {!catalog.data && <NotLoaded query={catalog} compact />}
      {catalog.data && prescribers.length === 0 && (
        <Text variant="reading">
          No prescriber here is licensed in {stateName}. Closing the request
          tells the member so, and where else to ask.
        </Text>
      )}
    </OptionSheet>
  );
};
