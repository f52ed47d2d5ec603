import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import { renderInApp } from '../tests/renderInApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECTED_DATE = new Date(2027, 0, 5);
const DATES = { value: new Date(2027, 0, 8), maximumDate: new Date(2027, 0, 9) };
const onSelect = jest.fn();
const onCancel = jest.fn();

function buildPicker(props = {}) {
  return (
    <DateTimePicker mode="date" title="Date" {...DATES} onSelect={onSelect} onCancel={onCancel} {...props} />
  );
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  it('opens one dialog however often it renders', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ value: SELECTED_DATE }));

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[{ mode: 'date', ...DATES }]]);
  });

  it('reports the selection to the latest onSelect', () => {
    render(buildPicker({ onSelect: jest.fn() }));
    screen.rerender(buildPicker());

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', (callbackName) => {
    render(buildPicker());

    DateTimePickerAndroid.open.mock.lastCall[0][callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
} else {
  it('reports only the value that is shown when Done is pressed', async () => {
    await renderInApp(buildPicker());
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, DATES.maximumDate);
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, SELECTED_DATE);

    fireEvent.press(screen.getByText('Done'));

    expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('uses a locale with a 24-hour clock for English', async () => {
    await renderInApp(buildPicker({ mode: 'time' }));

    expect(screen.UNSAFE_getByType('NativePicker').props.locale).toBe('en-GB');
  });
}
