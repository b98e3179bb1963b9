import { act, render } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { AppState } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { phoneDatePicker } from './datePicker.service';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

afterEach(() => moment.tz.setDefault());

const openPickerIn = zone => {
  moment.tz.setDefault(zone);
  const onPick = jest.fn();
  render(
    <phoneDatePicker.DayPicker visible day="2014-05-20" onPick={onPick} />,
  );

  return { onPick, picker: DateTimePickerModal.mock.lastCall[0] };
};

test.each([
  ['Pacific/Guam', '2014-05-19T14:30:00Z'],
  ['America/Los_Angeles', '2014-05-21T06:30:00Z'],
])('in %s, picking %s gives the local day', (zone, instant) => {
  const { onPick, picker } = openPickerIn(zone);

  picker.onConfirm(new Date(instant));

  expect(onPick).toHaveBeenCalledWith('2014-05-20');
});

test.each(['Pacific/Guam', 'America/Los_Angeles'])(
  'in %s, confirming without scrolling keeps the day',
  zone => {
    const { onPick, picker } = openPickerIn(zone);

    picker.onConfirm(picker.date);

    expect(onPick).toHaveBeenCalledWith('2014-05-20');
  },
);

test('it closes when iOS interrupts the app, ahead of any sheet under it', () => {
  const onCancel = jest.fn();
  render(
    <phoneDatePicker.DayPicker visible day="2014-05-20" onCancel={onCancel} />,
  );
  const [, report] = AppState.addEventListener.mock.lastCall;

  act(() => report('inactive'));

  expect(onCancel).toHaveBeenCalled();
});
