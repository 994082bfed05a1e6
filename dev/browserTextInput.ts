import { TextInput } from 'react-native';

/** The bottom sheet's text input calls `currentlyFocusedInput`, which react-native-web lacks. */
export function defineCurrentlyFocusedInput(): void {
  const { State } = TextInput;
  Object.assign(State, { currentlyFocusedInput: () => State.currentlyFocusedField() });
}
