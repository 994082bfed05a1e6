import { AccessibilityInfo, TextInput } from 'react-native';

/** Defines the React Native functions that the app reaches and react-native-web lacks. */
export function defineMissingApis(): void {
  const { State } = TextInput;
  // The bottom sheet's text input calls this on blur.
  Object.assign(State, { currentlyFocusedInput: () => State.currentlyFocusedField() });
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
}
