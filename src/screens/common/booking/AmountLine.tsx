import { formatMoney } from '@andante/contract/formats';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

interface Props {
  title: string;
  cents: number;
  isTotal?: boolean;
}

export const AmountLine = ({ title, cents, isTotal }: Props) => (
  <Row accessible>
    <Text
      variant={isTotal ? 'label' : 'body'}
      color={isTotal ? 'ink' : 'muted'}
      fill
    >
      {title}
    </Text>
    <Text variant={isTotal ? 'heading' : 'body'}>{formatMoney(cents)}</Text>
  </Row>
);
