import {
  afterCheck,
  type Check,
  MOST_QUESTIONS,
  signsLeftToAsk,
} from '@andante/contract/guidance/finder/steps';
import type { StaticScreenProps } from '@react-navigation/native';
import { CheckForm } from '../check/CheckForm';
import { FinderHeader } from './FinderHeader';
import { useFinderStep } from './useFinderStep';

export type FinderCheckParams = {
  check: Check;
  number: number;
};

export const FinderCheckScreen = ({
  route,
}: StaticScreenProps<FinderCheckParams>) => {
  const { check, number } = route.params;
  const goTo = useFinderStep(number);

  return (
    <CheckForm
      header={<FinderHeader number={number} />}
      step={`Question ${number} of ${MOST_QUESTIONS}`}
      serviceId={check.serviceId}
      signs={signsLeftToAsk(check)}
      onDone={(outcome, needs) => goTo(afterCheck(check, outcome, needs))}
    />
  );
};
