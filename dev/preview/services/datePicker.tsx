import { useState } from 'react';
import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';
import type {
  DatePickerService,
  DayPickerProps,
} from '../../../src/shared/services/datePicker.service';

const INPUT_STYLE = {
  padding: 14,
  border: '1px solid #7C8F91',
  borderRadius: 12,
  font: '16px Roboto-Regular',
  colorScheme: 'light dark',
};

const DaySheet = ({
  day,
  earliest,
  latest,
  onPick,
  onCancel,
}: DayPickerProps) => {
  const [picked, setPicked] = useState<string | null>(day);

  return (
    <Sheet
      title="Choose a date"
      onClose={onCancel}
      footer={
        <Button
          title="Use this date"
          disabled={!picked}
          onPress={() => picked && onPick(picked)}
        />
      }
    >
      <input
        type="date"
        aria-label="Date"
        required
        defaultValue={day}
        min={earliest}
        max={latest}
        style={INPUT_STYLE}
        onChange={({ target }) =>
          setPicked(target.validity.valid ? target.value : null)
        }
      />
    </Sheet>
  );
};

export const browserDatePicker: DatePickerService = {
  DayPicker: props => props.visible && <DaySheet {...props} />,
};
