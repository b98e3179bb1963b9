import type { Location } from '@andante/contract/catalog';
import { PLAN_AHEAD_DAYS } from '@andante/contract/schedule';
import { addDays } from '@andante/contract/time';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { ListCard } from '../../../../components/Card';
import { Chip } from '../../../../components/Chip';
import { RadioRow } from '../../../../components/Choices';
import { Field } from '../../../../components/fields/Field';
import { FormDate, useFormField } from '../../../../components/fields/FormFields';
import { IconTile } from '../../../../components/Icon';
import { Column, Row } from '../../../../components/Layout';
import { Segmented } from '../../../../components/Tabs';
import { useToday } from '../../../../shared/hooks/useNow';
import { TimeFields } from './TimeFields';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const HOW_OFTEN = [
  { value: 'weekly', label: 'Every week' },
  { value: 'once', label: 'One day only' },
];

const WeekdaysField = () => {
  const { value: chosen, onChange, error } = useFormField<number[]>('weekdays');
  const toggle = (weekday: number) =>
    onChange(chosen.includes(weekday) ? chosen.filter(other => other !== weekday) : [...chosen, weekday]);

  return (
    <Field label="Days" error={error}>
      <Row wrap>
        {WEEKDAYS.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            title={name.slice(0, 3)}
            label={name}
            selected={chosen.includes(index + 1)}
            onPress={() => toggle(index + 1)}
          />
        ))}
      </Row>
    </Field>
  );
};

export const HoursFields = ({ zone, locations }: { zone: string; locations: Location[] }) => {
  const repeats = useFormField<boolean>('repeats');
  const place = useFormField<string | null>('locationId');
  const chosen = locations.find(({ id }) => id === place.value);
  const today = useToday(chosen?.timezone ?? zone);

  return (
    <Column gap={16}>
      <Segmented
        options={HOW_OFTEN}
        value={repeats.value ? 'weekly' : 'once'}
        onChange={howOften => repeats.onChange(howOften === 'weekly')}
      />
      {repeats.value ? (
        <WeekdaysField />
      ) : (
        <FormDate name="day" label="Day" earliest={today} latest={addDays(today, PLAN_AHEAD_DAYS)} />
      )}
      <TimeFields zone={chosen?.timezone ?? zone} />
      <Field label="Where" error={place.error}>
        <ListCard>
          <RadioRow
            title="Virtual"
            subtitle="Video visits"
            leading={<IconTile icon={Video} />}
            checked={!chosen}
            onChange={() => place.onChange(null)}
          />
          {locations.map(location => (
            <RadioRow
              key={location.id}
              title={location.name}
              subtitle={location.addressText}
              leading={<IconTile icon={MapPin} tint="accent" />}
              checked={location === chosen}
              onChange={() => place.onChange(location.id)}
            />
          ))}
        </ListCard>
      </Field>
    </Column>
  );
};
