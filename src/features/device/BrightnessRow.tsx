import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MAX_BRIGHTNESS, MIN_BRIGHTNESS } from '../../storage/deviceRecord';
import { colors, sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Text } from '../../ui/Text';
import { useDeviceStore, useStores } from '../app/appContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The row is the screen-reader element, because the native slider announces a percentage. */
export function BrightnessRow(): ReactElement {
  const { setBrightness } = useStores().deviceStore.getState();
  const brightness = useDeviceStore((state) => state.brightness);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Brightness"
      aria-valuemin={MIN_BRIGHTNESS}
      aria-valuemax={MAX_BRIGHTNESS}
      aria-valuenow={brightness}
      aria-valuetext={`${brightness} of ${MAX_BRIGHTNESS}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        setBrightness(brightness + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <View aria-hidden style={styles.content}>
        <View style={commonStyles.spacedRow}>
          <Text variant="strong">Brightness</Text>
          <Text variant="displaySmall">{brightness}</Text>
        </View>
        <Slider
          testID="brightness-slider"
          tapToSeek
          step={1}
          minimumValue={MIN_BRIGHTNESS}
          maximumValue={MAX_BRIGHTNESS}
          value={brightness}
          onValueChange={setBrightness}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.inactive}
          thumbTintColor={colors.white}
          style={[styles.slider, Platform.OS === 'ios' && styles.iosSlider]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  // The library styles only a wrapper. A row stretches the native view to the wrapper's height.
  slider: { flexDirection: 'row', height: sizes.minTarget },
  // On iOS the library fixes the native view at 40 points, which this scales to 44.
  iosSlider: { width: '90%', alignSelf: 'center', transform: [{ scale: 1.1 }] },
});
