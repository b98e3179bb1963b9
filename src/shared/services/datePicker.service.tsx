import { DAY_FORMAT } from '@andante/contract/time';
import moment from 'moment';
import { type ComponentType, useMemo } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

/** Days are YYYY-MM-DD throughout, since an instant can name another day elsewhere. */
export interface DayPickerProps {
  visible: boolean;
  day: string;
  earliest?: string;
  latest?: string;
  onPick(day: string): void;
  onCancel(): void;
}

export interface DatePickerService {
  DayPicker: ComponentType<DayPickerProps>;
}

const localTime = (day: string, time: string) =>
  moment(`${day}T${time}`).toDate();

const DayPicker = ({
  visible,
  day,
  earliest,
  latest,
  onPick,
  onCancel,
}: DayPickerProps) => {
  // A new Date on each render would put the wheel back while it is being turned.
  const date = useMemo(() => localTime(day, '12:00'), [day]);

  return (
    <DateTimePickerModal
      mode="date"
      isVisible={visible}
      date={date}
      minimumDate={localTime(earliest ?? '1900-01-01', '00:00')}
      maximumDate={latest ? localTime(latest, '23:59') : undefined}
      onConfirm={picked => onPick(moment(picked).format(DAY_FORMAT))}
      onCancel={onCancel}
    />
  );
};

export const phoneDatePicker: DatePickerService = { DayPicker };
