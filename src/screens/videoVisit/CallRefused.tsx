import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { cameraOffArt } from '../../assets/art/scenes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ApiError } from '../../utils/apiError';
import { VisitHeader } from './VisitHeader';

interface Props {
  visit: Visit;
  refusal: ApiError;
  onRejoin(): void;
}

/** This phone has lost its seat, most often to another device. */
export const CallRefused = ({ visit, refusal, onRejoin }: Props) => {
  const navigation = useNavigation();

  return (
    <Screen header={<VisitHeader title="Video visit" visit={visit} />}>
      <EmptyState
        art={cameraOffArt}
        title="This device left the call"
        message={`${refusal.message} The camera and microphone here are off.`}
      >
        <Button title="Done" onPress={navigation.goBack} />
        <Button title="Join here instead" variant="soft" onPress={onRejoin} />
      </EmptyState>
    </Screen>
  );
};
