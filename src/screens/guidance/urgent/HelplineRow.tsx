import {
  type HelplineId,
  HELPLINES,
} from '@andante/contract/guidance/helplines';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { useServices } from '../../../shared/services/services';

const textUrl = (number: string, word?: string) => {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return word ? `sms:${number}${separator}body=${word}` : `sms:${number}`;
};

export const HelplineButtons = ({
  id,
  variant,
}: { id: HelplineId } & Pick<ButtonProps, 'variant'>) => {
  const { device } = useServices();
  const [problem, setProblem] = useState<string>();
  const { phone, text } = HELPLINES[id];
  const callTitle = `Call ${phone}`;
  const textTitle = text?.word
    ? `Text ${text.word} to ${text.number}`
    : `Text ${text?.number}`;

  // A tablet may have no app for calls or texts.
  const open = (url: string, title: string) =>
    device
      .openUrl(url)
      .catch(() =>
        setProblem(`That didn’t open on this device. ${title} from any phone.`),
      );

  return (
    <Column gap={8}>
      <Row wrap>
        <View style={styles.button}>
          <Button
            title={callTitle}
            icon={Phone}
            variant={variant}
            compact
            onPress={() => open(`tel:${phone.replace(/\D/g, '')}`, callTitle)}
          />
        </View>
        {text && (
          <View style={styles.button}>
            <Button
              title={textTitle}
              icon={MessageSquareText}
              variant={variant}
              compact
              onPress={() => open(textUrl(text.number, text.word), textTitle)}
            />
          </View>
        )}
      </Row>
      <ErrorNote error={problem} />
    </Column>
  );
};

export const HelplineRow = ({
  id,
  variant = 'soft',
}: { id: HelplineId } & Pick<ButtonProps, 'variant'>) => (
  <Column gap={10} style={styles.row}>
    <Column accessible>
      <Text variant="label">{HELPLINES[id].name}</Text>
      <Text color="muted">{HELPLINES[id].about}</Text>
    </Column>
    <HelplineButtons id={id} variant={variant} />
  </Column>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
