import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { useWindowLayout } from '../../ui/useWindowLayout';

import { getPanelColors } from './panelColors';
import { PanelHeader } from './PanelHeader';
import { RunDigits } from './RunDigits';
import { useRun } from './useRun';

interface RunPanelProps {
  renderHeaderCenter?: (color: string) => ReactNode;
  renderFooter: (color: string) => ReactNode;
}

/** The coloured panel that is read from across the mat. */
export function RunPanel({ renderHeaderCenter, renderFooter }: RunPanelProps): ReactElement {
  const { contentColor, ...panelColors } = useRun(getPanelColors);
  const { isLandscape, isSmall } = useWindowLayout();
  const edgeStyle = isLandscape || isSmall ? styles.tightEdge : styles.edge;
  return (
    <View style={[styles.panel, panelColors]}>
      <View style={[edgeStyle, styles.header]}>
        <PanelHeader color={contentColor}>{renderHeaderCenter?.(contentColor)}</PanelHeader>
      </View>
      <View style={[styles.digits, isSmall && isLandscape && styles.tightDigits]}>
        <RunDigits testID="run-time" color={contentColor} />
      </View>
      <View style={[edgeStyle, styles.footer]}>{renderFooter(contentColor)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radii.panel, borderWidth: 3 },
  edge: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  tightEdge: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.xs },
  digits: { flex: 1, marginHorizontal: spacing.md, marginVertical: spacing.xs },
  tightDigits: { marginHorizontal: spacing.xs, marginVertical: 0 },
});
