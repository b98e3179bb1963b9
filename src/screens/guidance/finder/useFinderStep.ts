import type { Step } from '@andante/contract/guidance/finder/steps';
import { useNavigation } from '@react-navigation/native';
import { useOpenChat } from '../../common/useOpenTab';

/** Each step is a screen of its own, so going back by any means finds the earlier answer still there. */
export const useFinderStep = (questionsAnswered: number) => {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const number = questionsAnswered + 1;

  return (step: Step) => {
    switch (step.kind) {
      case 'question':
        return navigation.navigate('FinderQuestion', {
          question: step,
          number,
        });
      case 'check':
        return navigation.navigate('FinderCheck', { check: step, number });
      case 'suggestion':
        return navigation.navigate('FinderResult', {
          suggestion: step,
          number,
        });
      case 'urgent':
        return navigation.navigate('UrgentAdvice', { needs: step.needs });
      case 'coordinator':
        return openChat();
    }
  };
};
