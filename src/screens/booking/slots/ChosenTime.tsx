import type { Opening } from '@andante/contract/booking';
import { dayIn } from '@andante/contract/time';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { formatDay, formatTime } from '../../../utils/dates';
import type { Schedule } from './openDays';

interface Props {
  schedule: Schedule;
  start: string;
  onContinue(opening: Opening): void;
}

export const ChosenTime = ({
  schedule: { provider, location, zone },
  start,
  onContinue,
}: Props) => {
  const isOnline = useIsOnline();
  const opening: Opening = {
    providerId: provider.id,
    mode: location ? 'in_person' : 'virtual',
    locationId: location?.id ?? null,
    start,
  };

  return (
    <Row>
      <Column fill accessible>
        <Text variant="label">
          {formatDay(dayIn(start, zone))} · {formatTime(start, zone)}
        </Text>
        <Text color="muted">
          {isOnline ? provider.shortName : 'Booking needs a connection'}
        </Text>
      </Column>
      <View style={styles.action}>
        <Button
          title="Continue"
          disabled={!isOnline}
          onPress={() => onContinue(opening)}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({ action: { minWidth: '36%' } });
