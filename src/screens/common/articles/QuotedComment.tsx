import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';

export const QuotedComment = ({
  text,
  lines,
}: {
  text: string;
  lines?: number;
}) => (
  <View style={useStyles().bubble}>
    <Text numberOfLines={lines}>{text}</Text>
  </View>
);

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderTopLeftRadius: 6,
    backgroundColor: colors.neutral,
  },
}));
