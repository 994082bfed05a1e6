import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../src/theme/tokens';
import { commonStyles } from '../../src/ui/commonStyles';
import { useIsWideWindow } from '../browserWindow';

import { DevPanel, type DevPanelProps } from './DevPanel';

/**
 * Shows `children` at the size of a phone beside the panel in a wide window, and alone otherwise.
 * They keep their position in the tree, so resizing does not remount the app.
 */
export function SidePanelLayout({
  children,
  ...panelProps
}: DevPanelProps & { children: ReactNode }): ReactElement {
  const isWide = useIsWideWindow();
  const { width, height } = useWindowDimensions();
  return (
    <View style={[commonStyles.fill, isWide && styles.wideWindow]}>
      <View style={isWide ? [styles.phone, { width, height }] : commonStyles.fill}>{children}</View>
      {isWide && (
        <View style={[styles.panel, { height }]}>
          <DevPanel {...panelProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * spacing.xxl,
    backgroundColor: colors.background,
  },
  phone: { overflow: 'hidden', boxShadow: `0 0 0 1px ${colors.inactive}` },
  panel: { width: 720 },
});
