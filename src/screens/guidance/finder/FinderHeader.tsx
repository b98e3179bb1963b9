import { MOST_QUESTIONS } from '@andante/contract/guidance/finder/steps';
import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';

interface Props {
  /** How many screens past the warning signs this one is. */
  number: number;
  isFinished?: boolean;
}

export const FinderHeader = ({ number, isFinished }: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const leaveFinder = () => navigation.dispatch(StackActions.pop(number + 1));

  return (
    <Header
      title="Find the right visit"
      action={
        number > 0 && (
          <IconButton
            icon={X}
            label="Close"
            color="onBand"
            onPress={leaveFinder}
          />
        )
      }
    >
      <Row aria-hidden gap={6} style={styles.progress}>
        {Array.from({ length: MOST_QUESTIONS }, (_, index) => (
          <View
            key={index}
            style={[
              styles.stretch,
              (isFinished || index < number) && styles.reached,
            ]}
          />
        ))}
      </Row>
    </Header>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  progress: { paddingHorizontal: 4 },
  stretch: {
    flex: 1,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.bandDeep,
  },
  reached: { backgroundColor: colors.accent },
}));
