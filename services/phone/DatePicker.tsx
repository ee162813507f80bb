import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from 'services/device';

/** Opened by a call, since the library's component opens the dialog again whenever a callback changes. */
function Dialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onClose,
}: DatePickerProps): null {
  const close = useEffectEvent((picked?: Date) => {
    onClose();
    if (picked) onPick(picked);
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, picked) => close(picked),
      onDismiss: () => close(),
      onError: () => close(),
    }),
  );
  useEffect(() => {
    open();
    // Dismissing rejects when the activity, and its dialog with it, is already gone.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => false);
  }, [mode]);
  return null;
}

function Wheels({
  mode,
  label,
  locale,
  value,
  minimumDate,
  maximumDate,
  onPick,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      locale={locale}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, picked) => onPick(picked)}
      style={styles.wheels}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <Dialog {...props} />
  ) : (
    <Wheels {...props} />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
