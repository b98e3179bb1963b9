import { PLAN_AHEAD_DAYS, timeOffInput } from '@andante/contract/schedule';
import { addDays, DAY_MINUTES } from '@andante/contract/time';
import type { StaticScreenProps } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { DateField } from '../../../../components/fields/DateField';
import { useFormField } from '../../../../components/fields/FormFields';
import { FormScreen } from '../../../../components/fields/FormScreen';
import { Column } from '../../../../components/Layout';
import { Note } from '../../../../components/Note';
import { type Option, Segmented } from '../../../../components/Tabs';
import { useAddTimeOff } from '../../../../network/schedule';
import { useToday } from '../../../../shared/hooks/useNow';
import { formHandlers } from '../../../../utils/forms';
import { AffectedSheet } from './AffectedVisits';
import { TimeFields } from './TimeFields';
import { useCarefulSave } from './useCarefulSave';

export type TimeOffParams = {
  zone: string;
  day: string;
};

const TIMES = {
  whole: { startMinute: 0, endMinute: DAY_MINUTES },
  part: { startMinute: 12 * 60, endMinute: 13 * 60 },
};
type Length = keyof typeof TIMES;

const LENGTHS: Option<Length>[] = [
  { value: 'whole', label: 'Whole days' },
  { value: 'part', label: 'Part of a day' },
];

const TimeOffFields = ({ zone }: { zone: string }) => {
  const from = useFormField<string>('from');
  const to = useFormField<string>('to');
  const start = useFormField<number>('startMinute');
  const end = useFormField<number>('endMinute');
  const today = useToday(zone);
  const [length, setLength] = useState<Length>('whole');
  const range = { earliest: today, latest: addDays(today, PLAN_AHEAD_DAYS) };

  const changeLength = (next: Length) => {
    setLength(next);
    to.onChange(from.value);
    start.onChange(TIMES[next].startMinute);
    end.onChange(TIMES[next].endMinute);
  };

  const changeFirstDay = (day: string) => {
    from.onChange(day);
    if (length === 'part' || to.value < day) {
      to.onChange(day);
    }
  };

  return (
    <Column gap={16}>
      <Segmented options={LENGTHS} value={length} onChange={changeLength} />
      {length === 'whole' ? (
        <>
          <DateField
            {...from}
            {...range}
            label="First day"
            onChange={changeFirstDay}
          />
          <DateField
            {...to}
            {...range}
            label="Last day"
            earliest={from.value}
          />
        </>
      ) : (
        <>
          <DateField {...to} {...range} label="Day" onChange={changeFirstDay} />
          <TimeFields zone={zone} />
        </>
      )}
    </Column>
  );
};

export const TimeOffScreen = ({ route }: StaticScreenProps<TimeOffParams>) => {
  const { zone, day } = route.params;
  const { save, affected, dismiss } = useCarefulSave(
    useAddTimeOff().mutateAsync,
  );

  return (
    <FormScreen
      title="Add time off"
      saveTitle="Save time off"
      initialValues={{ from: day, to: day, ...TIMES.whole }}
      {...formHandlers(timeOffInput, save)}
    >
      <TimeOffFields zone={zone} />
      <Note icon={Moon}>
        Nobody can book you during time off. If a visit is already booked,
        you’ll see it before saving.
      </Note>
      <AffectedSheet visits={affected} onClose={dismiss} />
    </FormScreen>
  );
};
