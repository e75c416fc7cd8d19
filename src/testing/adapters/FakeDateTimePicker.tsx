import { TextInput } from 'react-native';

/** A test confirms a value with `fireEvent.changeText(picker, isoTimestamp)`. */
export function FakeDateTimePicker({ onConfirm }) {
  return (
    <TextInput
      aria-label="Date and time picker"
      onChangeText={(text) => onConfirm(new Date(text))}
    />
  );
}
