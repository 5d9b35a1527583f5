import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DatePicker } from '../../src/adapters/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 14, 12);
const CHOSEN_VALUE = new Date(2027, 0, 20, 12);
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function PickerScreen() {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <PaperProvider>
        <DatePicker
          initialValue={new Date(INITIAL_VALUE)}
          label="Date"
          mode="date"
          onConfirm={(value) => onConfirm(value)}
          onDismiss={onDismiss}
        />
      </PaperProvider>
    </SafeAreaProvider>
  );
}

function getLibraryProps() {
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(async () => {
  render(<PickerScreen />);
  await act(async () => {});
});

test('the picker opens on the initial value, bounded by 1990 and 2100', () => {
  expect(getLibraryProps()).toMatchObject({
    mode: 'date',
    value: INITIAL_VALUE,
    minimumDate: new Date(1990, 0, 1),
    maximumDate: new Date(2100, 11, 31, 23, 59),
  });
});

if (Platform.OS === 'ios') {
  test('Done confirms the changed value', () => {
    act(() => getLibraryProps().onValueChange({}, CHOSEN_VALUE));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_VALUE);
  });

  test('Done confirms the initial value when nothing changed', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(INITIAL_VALUE);
  });

  test('Cancel dismisses', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onDismiss).toHaveBeenCalled();
  });
} else {
  test('the chosen value is confirmed', () => {
    getLibraryProps().onValueChange({}, CHOSEN_VALUE);

    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_VALUE);
  });

  test.each(['onDismiss', 'onError'])('%s dismisses', (handlerName) => {
    getLibraryProps()[handlerName]();

    expect(onDismiss).toHaveBeenCalled();
  });

  test('a rerender does not open the dialog again', () => {
    screen.rerender(<PickerScreen />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
