import { DAY_FORMAT } from '@andante/contract/time';
import moment from 'moment';
import { type ComponentType, useMemo, useReducer } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useCloseWhenInterrupted } from '../hooks/useCloseWhenInterrupted';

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
  // A new key takes the picker away at once. Sliding out would take too long.
  const [key, renewKey] = useReducer((count: number) => count + 1, 0);

  useCloseWhenInterrupted(() => {
    if (visible) {
      onCancel();
      renewKey();
    }
  });

  return (
    <DateTimePickerModal
      key={key}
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
