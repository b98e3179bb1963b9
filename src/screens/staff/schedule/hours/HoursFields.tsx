import type { Location } from '@andante/contract/catalog';
import { PLAN_AHEAD_DAYS } from '@andante/contract/schedule';
import { addDays } from '@andante/contract/time';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { ListCard } from '../../../../components/Card';
import { RadioRow } from '../../../../components/Choices';
import { DateField } from '../../../../components/fields/DateField';
import { Field } from '../../../../components/fields/Field';
import { useFormField } from '../../../../components/fields/FormFields';
import { IconTile } from '../../../../components/Icon';
import { Column } from '../../../../components/Layout';
import { Segmented } from '../../../../components/Tabs';
import { useToday } from '../../../../shared/hooks/useNow';
import { TimeFields } from './TimeFields';
import { WeekdaysField } from './WeekdaysField';

const HOW_OFTEN = [
  { value: 'weekly', label: 'Every week' },
  { value: 'once', label: 'One day only' },
];

interface Props {
  zone: string;
  locations: Location[];
  /** Saved hours keep their kind: "one day only" would read as an exception, yet end every other week's. */
  isNew: boolean;
}

export const HoursFields = ({ zone, locations, isNew }: Props) => {
  const repeats = useFormField<boolean>('repeats');
  const weekdays = useFormField<number[]>('weekdays');
  const day = useFormField<string>('day');
  const place = useFormField<string | null>('locationId');
  const chosen = locations.find(({ id }) => id === place.value);
  const today = useToday(chosen?.timezone ?? zone);

  return (
    <Column gap={16}>
      {isNew && (
        <Segmented
          options={HOW_OFTEN}
          value={repeats.value ? 'weekly' : 'once'}
          onChange={howOften => repeats.onChange(howOften === 'weekly')}
        />
      )}
      {repeats.value ? (
        <WeekdaysField {...weekdays} />
      ) : (
        <DateField
          {...day}
          label="Day"
          earliest={today}
          latest={addDays(today, PLAN_AHEAD_DAYS)}
        />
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
