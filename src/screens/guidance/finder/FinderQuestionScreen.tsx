import {
  type Answer,
  MOST_QUESTIONS,
  type Question,
} from '@andante/contract/guidance/finder/steps';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Prompt } from '../Prompt';
import { AnswerCard } from './AnswerCard';
import { FinderHeader } from './FinderHeader';
import { useFinderStep } from './useFinderStep';

export type FinderQuestionParams = {
  question: Question;
  number: number;
};

export const FinderQuestionScreen = ({
  route,
}: StaticScreenProps<FinderQuestionParams>) => {
  const { question, number } = route.params;
  const goTo = useFinderStep(number);
  const [chosen, setChosen] = useState<Answer>();

  return (
    <Screen
      header={<FinderHeader number={number} />}
      footer={
        <Button
          title="Continue"
          disabled={!chosen}
          onPress={() => chosen && goTo(chosen.next)}
        />
      }
    >
      <Prompt
        step={`Question ${number} of ${MOST_QUESTIONS}`}
        question={question.title}
        hint="A best guess is fine. This isn’t a diagnosis."
      />
      <Column role="radiogroup" gap={10}>
        {question.answers.map(answer => (
          <AnswerCard
            key={answer.title}
            answer={answer}
            checked={answer === chosen}
            onPress={() => setChosen(answer)}
          />
        ))}
      </Column>
    </Screen>
  );
};
