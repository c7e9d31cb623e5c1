import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { ThemeProvider } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { DateTimeInput } from '../../src/device/phone/DateTimeInput';
import { PdfView } from '../../src/device/phone/PdfView';
import { themes } from '../../src/themes';

function openPicker(mode: 'date' | 'time', value: string) {
  const [onChange, onError] = [jest.fn(), jest.fn()];
  render(
    <ThemeProvider value={themes.dark}>
      <DateTimeInput label="Opens" {...{ mode, value, onChange, onError }} />
    </ThemeProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Opens/ }));
  const shown =
    Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return { picker: shown.mock.lastCall[0], onChange, onError };
}

test.each([
  ['date', '2027-03-08', new Date(2027, 2, 8, 12), '2027-03-14'],
  ['time', '08:50', new Date(2001, 0, 15, 8, 50), '23:05'],
])(
  "a %s is shown and read in the phone's zone",
  (mode, value, shown, chosen) => {
    const { picker, onChange } = openPicker(mode, value);
    expect(picker).toMatchObject({ mode, value: shown });
    picker.onValueChange({}, new Date(2027, 2, 14, 23, 5));
    expect(onChange).toHaveBeenLastCalledWith(chosen);
  },
);

test("with no choice made, Android's dialog changes nothing and iOS takes what its wheel shows", () => {
  const { onChange } = openPicker('time', '');
  expect(onChange.mock.calls).toEqual(
    Platform.select({ android: [], ios: [['12:00']] }),
  );
});

if (Platform.OS === 'android') {
  test('a dialog that cannot open is reported', () => {
    const { picker, onError } = openPicker('date', '');
    const failure = new Error('Not attached to an Activity');
    picker.onError(failure);
    expect(onError).toHaveBeenCalledWith(failure);
  });
}

test('a PDF is shown from its file, and one that cannot be read is reported', () => {
  const onError = jest.fn();
  const damaged = new Error('Load pdf failed');
  render(<PdfView uri="file:///a.pdf" title="a.pdf" onError={onError} />);
  const [viewer] = Pdf.mock.lastCall;
  expect(viewer.source).toEqual({ uri: 'file:///a.pdf' });
  viewer.onError(damaged);
  expect(onError).toHaveBeenCalledWith(damaged);
});
