import { TextInput } from 'react-native';
import type { DatePickerService } from '../../../src/shared/services/datePicker.service';

export const fakeDatePicker: DatePickerService = {
  DayPicker: ({ visible, onPick }) =>
    visible && <TextInput aria-label="Date" onChangeText={onPick} />,
};
