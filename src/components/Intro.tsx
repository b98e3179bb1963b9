import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
}

/** The words that open a form or a page. */
export const Intro = ({ title, message }: Props) => (
  <Column gap={4}>
    <Text variant="title">{title}</Text>
    <Text color="muted">{message}</Text>
  </Column>
);
