import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowOverlay } from '../../ui/overlays';
import { useWindowLayout } from '../../ui/useWindowLayout';
import { UndoSnackbar } from '../app/UndoSnackbar';
import { ClockChip } from '../device/ClockChip';

import { PanelCaption } from './PanelCaption';
import { PhaseProgress } from './PhaseProgress';
import type { RunLockProps } from './runLock';
import { RunPanel } from './RunPanel';
import { RunTotal } from './RunTotal';
import { SegmentLine } from './SegmentLine';
import { SegmentListSheet } from './SegmentListSheet';
import { UnlockButton } from './UnlockButton';
import { useRunControls } from './useRunControls';

/** The controls sit beside the panel on a phone, and below it on a tablet's squarer screen. */
export function LandscapeRun({ isLocked, onLockChange }: RunLockProps): ReactElement {
  const { isSmall, isTablet } = useWindowLayout();
  const sideStyle = isSmall ? styles.smallSideControls : styles.sideControls;

  function renderPanelFooter(color: string): ReactElement {
    return (
      <View style={commonStyles.row}>
        <PanelCaption color={color} />
        <View style={styles.progress}>
          <PhaseProgress color={color} />
        </View>
        <View style={commonStyles.row}>
          <RunTotal kind="Elapsed" inlineColor={color} />
          {!isSmall && <RunTotal kind="Remaining" inlineColor={color} />}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.layout, !isTablet && styles.sideBySide]}>
      <View style={commonStyles.fill}>
        <RunPanel
          renderHeaderCenter={(color) => <SegmentLine prefersStation color={color} />}
          renderFooter={renderPanelFooter}
        />
        {!isLocked && <UndoSnackbar style={styles.snackbar} />}
      </View>
      <View style={[styles.controls, isTablet ? styles.bottomControls : sideStyle]}>
        <ClockChip isHiddenWithoutClock />
        {isLocked ? (
          <UnlockButton onUnlock={() => onLockChange(false)} />
        ) : (
          <LandscapeControls onLock={() => onLockChange(true)} />
        )}
      </View>
    </View>
  );
}

function LandscapeControls({ onLock }: { onLock: () => void }): ReactElement {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const { isSmall } = useWindowLayout();
  const controls = useRunControls();
  const iconProps = { variant: 'raised', style: commonStyles.fill } as const;
  const tileProps = { variant: 'raised', size: 'tile', style: styles.tile } as const;
  const addTimeVariant = isSmall ? 'label' : 'displaySmall';
  const { label: skipLabel } = controls.skipSegment;

  function showMoreControls(): void {
    const showSegments = () => showOverlay(<SegmentListSheet />);
    showOverlay(
      <MenuSheet
        title="More controls"
        items={[
          controls.previousPhase,
          controls.nextPhase,
          { label: 'Segments', icon: 'list', onPress: showSegments },
          { label: 'Lock controls', icon: 'lock-closed-outline', onPress: onLock },
        ]}
      />,
    );
  }

  return (
    <>
      <View style={[commonStyles.buttonRow, styles.pair]}>
        <IconButton
          {...iconProps}
          icon="chevron-down"
          label="Leave timer"
          onPress={() => navigation.goBack()}
        />
        <IconButton
          {...iconProps}
          icon="ellipsis-horizontal"
          label="More controls"
          onPress={showMoreControls}
        />
      </View>
      <View style={[commonStyles.buttonRow, styles.pair]}>
        <Button {...tileProps} {...controls.reset} />
        <Button
          {...tileProps}
          {...controls.skipSegment}
          aria-label={skipLabel}
          label={skipLabel.replace(' segment', '')}
        />
      </View>
      <View style={[commonStyles.buttonRow, styles.pair]}>
        <Button {...tileProps} {...controls.addTenSeconds} textVariant={addTimeVariant} />
        <Button {...tileProps} {...controls.addMinute} textVariant={addTimeVariant} />
      </View>
      <Button variant="light" size="hero" style={styles.startPause} {...controls.startPause} />
    </>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  progress: { flex: 1, minWidth: 40 },
  snackbar: { left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  controls: { gap: spacing.sm },
  sideControls: { width: 136 },
  smallSideControls: { width: 104 },
  bottomControls: { flexDirection: 'row', height: 96 },
  pair: { flex: 1, minHeight: sizes.minTarget },
  tile: { flex: 1, minHeight: sizes.minTarget },
  startPause: { flex: 2, flexDirection: 'column', gap: 0, paddingHorizontal: 0 },
});
