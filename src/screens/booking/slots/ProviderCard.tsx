import { slotInstant } from '@andante/contract/booking';
import type { Catalog } from '@andante/contract/catalog';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { zoneName } from '../../../utils/dates';
import {
  ProviderSheet,
  titleAndPronouns,
} from '../../common/booking/ProviderSheet';
import { DayTimes } from './DayTimes';
import type { Schedule } from './openDays';

/** The day strip leads to the rest, so that every provider stays a short scroll away. */
const DAYS_SHOWN = 2;

interface Props {
  catalog: Catalog;
  schedule: Schedule;
  namesPlace: boolean;
  chosenStart: number | null;
  onChoose(start: number): void;
}

export const ProviderCard = ({
  catalog,
  schedule,
  namesPlace,
  ...choice
}: Props) => {
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const { provider, location, zone, days } = schedule;

  return (
    <Card style={styles.card}>
      <ListRow
        title={provider.name}
        subtitle={titleAndPronouns(provider)}
        label={`About ${provider.name}`}
        leading={<Avatar name={provider.name} />}
        onPress={() => setIsProfileOpen(true)}
      />
      <Column gap={10}>
        {location && namesPlace && (
          <IconLine icon={MapPin}>
            {location.name} · {zoneName(slotInstant(days[0].starts[0]), zone)}
          </IconLine>
        )}
        {days.slice(0, DAYS_SHOWN).map(openDay => (
          <DayTimes
            key={openDay.day}
            schedule={schedule}
            {...openDay}
            {...choice}
          />
        ))}
      </Column>
      {isProfileOpen && (
        <ProviderSheet
          catalog={catalog}
          provider={provider}
          onClose={() => setIsProfileOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingTop: 4, gap: 0 } });
