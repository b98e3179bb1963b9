import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tint } from '../styles/colors';
import { radii } from '../styles/spacing';
import { useTheme } from '../styles/theme';
import { messageOf } from '../utils/apiError';
import { Icon, type IconShape } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconShape;
  tint?: Tint;
  title?: string;
  children?: ReactNode;
}

/** Something worth knowing before a choice. */
export const Note = ({ icon, tint = 'primary', title, children }: Props) => {
  const { tints } = useTheme();

  return (
    <Row
      accessible
      role={tint === 'danger' ? 'alert' : undefined}
      gap={10}
      align="flex-start"
      style={[styles.note, { backgroundColor: tints[tint].soft }]}
    >
      <Icon icon={icon} tint={tint} />
      <Column fill>
        {title ? (
          <Text variant="strong" tint={tint}>
            {title}
          </Text>
        ) : null}
        {children ? <Text tint={tint}>{children}</Text> : null}
      </Column>
    </Row>
  );
};

const Failure = ({ message }: { message: string }) => {
  useAnnouncement(message);

  return (
    <Note icon={CircleAlert} tint="danger">
      {message}
    </Note>
  );
};

/** Why a call failed. Draws nothing without an error. */
export const ErrorNote = ({ error }: { error: unknown }) =>
  error ? (
    <Failure message={typeof error === 'string' ? error : messageOf(error)} />
  ) : null;

const styles = StyleSheet.create({
  note: {
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
});
