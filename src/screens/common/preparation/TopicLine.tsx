import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';

export const TopicNumber = ({ index }: { index: number }) => (
  <View style={useStyles().number}>
    <Text variant="captionStrong" color="primaryInk" allowFontScaling={false}>
      {index + 1}
    </Text>
  </View>
);

interface Props {
  index: number;
  text: string;
  children?: ReactNode;
}

/** A numbered topic, with what became of it underneath. */
export const TopicLine = ({ index, text, children }: Props) => (
  <Row accessible gap={10} align="flex-start" style={useStyles().line}>
    <TopicNumber index={index} />
    <Column fill gap={2}>
      <Text variant="label">{text}</Text>
      {children}
    </Column>
  </Row>
);

const useStyles = themedStyles(({ colors }) => ({
  line: { paddingVertical: 12 },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
}));
