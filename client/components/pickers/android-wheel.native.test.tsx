import { render, screen } from '@testing-library/react-native';
import { DatePicker } from './date-picker.android';
import { TimePicker } from './time-picker.android';

jest.mock('react-native-date-picker', () => 'Wheel');

function open(Picker, value) {
  const calls = { onPick: jest.fn(), onClose: jest.fn() };
  render(<Picker title="When" value={value} {...calls} />);
  return { ...calls, wheel: screen.UNSAFE_getByType('Wheel').props };
}

test("a date crosses the wheel by the phone's wall clock", () => {
  const { wheel, onPick, onClose } = open(DatePicker, '2027-03-28');
  expect(wheel.date.toDateString()).toBe('Sun Mar 28 2027');
  wheel.onConfirm(new Date(2027, 11, 31, 23, 55));
  expect(onPick).toHaveBeenCalledWith('2027-12-31');
  expect(onClose).toHaveBeenCalled();
});

test('a time crosses the wheel as minutes past midnight', () => {
  const { wheel, onPick } = open(TimePicker, 9 * 60 + 30);
  expect(wheel.date.toTimeString()).toMatch(/^09:30/);
  wheel.onConfirm(new Date(2025, 0, 15, 17, 5));
  expect(onPick).toHaveBeenCalledWith(17 * 60 + 5);
});

test('Cancel picks nothing', () => {
  const { wheel, onPick, onClose } = open(TimePicker, 0);
  wheel.onCancel();
  expect(onPick).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalled();
});
