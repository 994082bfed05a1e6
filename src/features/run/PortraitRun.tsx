import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { FullScreenHeader } from '../app/FullScreenHeader';
import { UndoSnackbar } from '../app/UndoSnackbar';

import { PanelCaption } from './PanelCaption';
import { PhaseProgress } from './PhaseProgress';
import type { RunLockProps } from './runLock';
import { RunPanel } from './RunPanel';
import { RunTotal } from './RunTotal';
import { TimelineButton } from './TimelineButton';
import { UnlockButton } from './UnlockButton';
import { useRun } from './useRun';
import { useRunControls } from './useRunControls';

export function PortraitRun({ isLocked, onLockChange }: RunLockProps): ReactElement {
  const name = useRun((run) => run.plan.name);
  const { isSmall } = useWindowLayout();

  function renderPanelFooter(color: string): ReactElement {
    return (
      <>
        <View style={[commonStyles.spacedRow, styles.captionLine]}>
          <PanelCaption color={color} />
          {!isLocked && (
            <IconButton
              icon="lock-open-outline"
              label="Lock controls"
              color={color}
              onPress={() => onLockChange(true)}
              style={styles.lock}
            />
          )}
        </View>
        <PhaseProgress color={color} />
      </>
    );
  }

  return (
    <View style={[styles.layout, isSmall && styles.smallLayout]}>
      <FullScreenHeader title={name} leaveLabel="Leave timer" isLocked={isLocked} />
      <RunPanel renderFooter={renderPanelFooter} />
      <View style={styles.overview}>
        <TimelineButton disabled={isLocked} />
        <View style={commonStyles.spacedRow}>
          <RunTotal kind="Elapsed" />
          <RunTotal kind="Remaining" />
        </View>
        {!isLocked && <UndoSnackbar />}
      </View>
      <View style={isSmall ? styles.smallControls : styles.controls}>
        {isLocked ? <UnlockButton onUnlock={() => onLockChange(false)} /> : <PortraitControls />}
      </View>
    </View>
  );
}

function PortraitControls(): ReactElement {
  const controls = useRunControls();
  const tileProps = { variant: 'raised', size: 'tile', style: styles.tile } as const;
  return (
    <>
      <View style={[commonStyles.buttonRow, styles.controlRow]}>
        <Button {...tileProps} {...controls.reset} />
        <Button {...tileProps} {...controls.addTenSeconds} textVariant="displaySmall" />
        <Button {...tileProps} {...controls.addMinute} textVariant="displaySmall" />
        <Button {...tileProps} {...controls.skipSegment} style={[styles.tile, styles.skipTile]} />
      </View>
      <View style={[commonStyles.buttonRow, styles.controlRow]}>
        <IconButton variant="raised" style={styles.phaseButton} {...controls.previousPhase} />
        <Button variant="light" size="hero" style={commonStyles.fill} {...controls.startPause} />
        <IconButton variant="raised" style={styles.phaseButton} {...controls.nextPhase} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  smallLayout: { gap: spacing.xs, paddingHorizontal: 0 },
  captionLine: { minHeight: sizes.minTarget, marginBottom: spacing.xs },
  lock: { marginRight: -spacing.sm },
  overview: { paddingHorizontal: spacing.xs, gap: 2 },
  controls: { height: 162, gap: spacing.md },
  smallControls: { height: 136, gap: spacing.sm },
  controlRow: { flexGrow: 1 },
  tile: { flex: 1, minHeight: 48 },
  skipTile: { minWidth: 86 },
  phaseButton: { width: 68, borderRadius: radii.sheet },
});
