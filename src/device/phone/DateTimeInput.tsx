import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTheme } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DATE_FORMAT } from '../../../domain/common/calendar';
import { Text, Touchable } from '../../components';
import { useWords } from '../../i18n';
import type { DateTimeInputProps } from '../capabilities';

// The picker shows the phone's zone, and the value has none, so it is read and
// written in that zone alike. Times sit on a date on which no clock changes.
const toDate = ({ mode, value }: DateTimeInputProps) =>
  moment(
    mode === 'time'
      ? `2001-01-15T${value || '12:00'}`
      : value
        ? `${value}T12:00`
        : undefined,
  ).toDate();

export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, label, value, onChange, onError } = props;
  const { t, date, language } = useWords();
  const { dark } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const choose = (chosen: Date) =>
    onChange(moment(chosen).format(mode === 'time' ? 'HH:mm' : DATE_FORMAT));
  const picker = {
    mode,
    value: toDate(props),
    onValueChange: (_: unknown, chosen: Date) => choose(chosen),
  };
  const shown =
    value && mode === 'date'
      ? date(value, 'full')
      : value || t('common.choose');

  function open() {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, is24Hour: true, onError });
    } else {
      // The wheel reports only movement, so what it first shows is taken as chosen.
      choose(picker.value);
      setUnfolded(!unfolded);
    }
  }

  return (
    <View style={styles.fill}>
      <Touchable
        label={`${label}, ${shown}`}
        onPress={open}
        style={styles.value}
      >
        <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      {unfolded && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={language}
          themeVariant={dark ? 'dark' : 'light'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  value: { minHeight: 50, justifyContent: 'center' },
});
