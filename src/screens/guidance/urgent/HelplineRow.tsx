import {
  type Helpline,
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

const BEFORE_TEXT_BODY = Platform.OS === 'ios' ? '&' : '?';

const byCall = (phone: string) => ({
  icon: Phone,
  title: `Call ${phone}`,
  url: `tel:${phone.replace(/\D/g, '')}`,
});

const byText = ({ number, word }: NonNullable<Helpline['text']>) => ({
  icon: MessageSquareText,
  title: word ? `Text ${word} to ${number}` : `Text ${number}`,
  url: word ? `sms:${number}${BEFORE_TEXT_BODY}body=${word}` : `sms:${number}`,
});

interface Props extends Pick<ButtonProps, 'variant'> {
  id: HelplineId;
}

export const HelplineRow = ({ id, variant = 'soft' }: Props) => {
  const { device } = useServices();
  const [problem, setProblem] = useState<string>();
  const { name, about, phone, text } = HELPLINES[id];
  const ways = text ? [byCall(phone), byText(text)] : [byCall(phone)];

  // A tablet may have no app for calls or texts.
  const open = (url: string, title: string) =>
    device
      .openUrl(url)
      .catch(() =>
        setProblem(`That didn’t open on this device. ${title} from any phone.`),
      );

  return (
    <Column gap={10} style={styles.row}>
      <Column accessible>
        <Text variant="label">{name}</Text>
        <Text color="muted">{about}</Text>
      </Column>
      <Row wrap>
        {ways.map(({ icon, title, url }) => (
          <View key={url} style={styles.button}>
            <Button
              title={title}
              icon={icon}
              variant={variant}
              compact
              onPress={() => open(url, title)}
            />
          </View>
        ))}
      </Row>
      <ErrorNote error={problem} />
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
