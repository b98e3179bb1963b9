import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../styles/colors';
import { textStyles } from '../styles/fonts';
import { Icon, type IconShape } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTextScale } from './textScale';

interface Props {
  icon: IconShape;
  color?: ColorName;
  centered?: boolean;
  children: ReactNode;
}

/** One fact, after a small icon. */
export const IconLine = ({
  icon,
  color = 'muted',
  centered,
  children,
}: Props) => (
  <Row gap={6} align="flex-start" justify={centered ? 'center' : undefined}>
    <View
      style={[
        styles.icon,
        { height: textStyles.body.lineHeight * useTextScale() },
      ]}
    >
      <Icon icon={icon} size={17} color={color} />
    </View>
    <Text color={color} style={styles.text}>
      {children}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
