import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

/** Stands under a heading that has nothing to list. */
export const EmptyCard = ({ message }: { message: string }) => (
  <Card>
    <Text color="muted">{message}</Text>
  </Card>
);
