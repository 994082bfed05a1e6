import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

/** Metrics of Barlow Condensed Bold with tabular figures, as fractions of the font size. */
const CHARACTER_WIDTH = 0.498;
const COLON_WIDTH = 0.275;
const DIGIT_HEIGHT = 0.72;
const LINE_HEIGHT = 1.2;
const LINE_TOP_TO_DIGIT_CENTER = 0.65;
const LETTER_SPACING = -0.02;

interface FittedTextProps {
  text: string;
  /** The widest text to come, so that the size holds while `text` changes. */
  widestText?: string;
  color?: string;
  testID?: string;
  accessibilityLabel?: string;
  /** The container fills its parent unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** Returns the width of `text` as a multiple of its font size. */
function getRelativeWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += (character === ':' ? COLON_WIDTH : CHARACTER_WIDTH) + LETTER_SPACING;
  }
  return width;
}

/** Returns the proportions of a container that `text` fills in both directions. */
export function getFittedAspectRatio(text: string): number {
  return getRelativeWidth(text) / DIGIT_HEIGHT;
}

/**
 * Digits or a capitalized word, as large as the measured container allows. The text keeps its full
 * line height and overflows the container with empty space, because a smaller line clips glyphs.
 */
export function FittedText({
  text,
  widestText = text,
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const fittedSize = Math.min(width / getRelativeWidth(widestText), height / DIGIT_HEIGHT);
  const fontSize = Math.max(1, Math.floor(fittedSize));
  const textLayout = {
    fontSize,
    letterSpacing: fontSize * LETTER_SPACING,
    lineHeight: fontSize * LINE_HEIGHT,
    height: fontSize * LINE_HEIGHT,
    top: height / 2 - fontSize * LINE_TOP_TO_DIGIT_CENTER,
  };
  return (
    <View
      style={[styles.container, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Text
        variant="displayLarge"
        allowFontScaling={false}
        style={[styles.text, textLayout]}
        {...textProps}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
  // The margin absorbs pixel rounding, which would otherwise wrap the last character.
  text: { position: 'absolute', left: -8, right: -8, textAlign: 'center' },
});
