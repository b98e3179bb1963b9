import type { Catalog } from '@andante/contract/catalog';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { type Choice, keyOf, type Schedule } from './openDays';
import { ProviderCard } from './ProviderCard';

const CARDS_AT_A_TIME = 6;

interface Props {
  catalog: Catalog;
  /** Soonest first. */
  schedules: Schedule[];
  namesPlace: boolean;
  choice: Choice | null;
  onChoose(choice: Choice): void;
}

export const ProviderCards = ({
  schedules,
  choice,
  onChoose,
  ...card
}: Props) => {
  const [count, setCount] = useState(CARDS_AT_A_TIME);

  return (
    <>
      {schedules.slice(0, count).map(schedule => {
        const key = keyOf(schedule);
        return (
          <ProviderCard
            key={key}
            {...card}
            schedule={schedule}
            chosenStart={key === choice?.key ? choice.start : null}
            onChoose={start => onChoose({ key, start })}
          />
        );
      })}
      {schedules.length > count && (
        <Button
          title="More providers"
          variant="soft"
          onPress={() => setCount(count + CARDS_AT_A_TIME)}
        />
      )}
    </>
  );
};
