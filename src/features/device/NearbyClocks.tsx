import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isScanInProgress } from '../../ledClock/discovery';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useDeviceStore, useStores } from '../app/appContext';

import { FoundClockRow } from './FoundClockRow';
import { SCAN_NOTICES } from './notices';
import { selectCurrentClock } from './selectors';

/** The list is empty only beside a current clock, so these two notices speak of other clocks. */
const EMPTY_LIST_NOTICES = {
  ...SCAN_NOTICES,
  idle: { title: 'Using another clock?', message: 'Scan to find it and switch over.' },
  finished: { ...SCAN_NOTICES.finished, title: 'No other clocks found' },
};

/** The results of the last scan, without the current clock. */
export function NearbyClocks(): ReactElement {
  const { scan, stopScan } = useStores().deviceStore.getState();
  const { scanStatus, isScanning, foundClocks, currentClockId } = useDeviceStore((state) => ({
    scanStatus: state.scanStatus,
    isScanning: isScanInProgress(state),
    foundClocks: state.foundClocks,
    currentClockId: selectCurrentClock(state)?.id,
  }));
  const clocks = foundClocks.filter(({ id }) => id !== currentClockId);
  const notice = clocks.length === 0 && EMPTY_LIST_NOTICES[scanStatus];
  const scanLabel = scanStatus === 'idle' ? 'Scan' : 'Scan again';

  return (
    <Section
      title={currentClockId ? 'Other clocks nearby' : 'Clocks nearby'}
      action={
        <Button
          size="small"
          variant="plain"
          textVariant="overline"
          color={colors.accent}
          label={isScanning ? 'Stop scan' : scanLabel}
          onPress={isScanning ? stopScan : scan}
          style={styles.scanButton}
        />
      }
    >
      <RowGroup>
        {clocks.map((clock) => (
          <FoundClockRow key={clock.id} clock={clock} />
        ))}
        {isScanning && (
          <Row
            title="Looking for clocks…"
            detail="Keep yours switched on"
            leading={<ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />}
          />
        )}
        {notice && <Row title={notice.title} detail={notice.message} />}
      </RowGroup>
      {!currentClockId && clocks.length > 0 && (
        <Text variant="detail" color={colors.secondaryText}>
          Tap your clock. Next time it connects by itself.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  scanButton: { justifyContent: 'flex-end', paddingHorizontal: 0, marginVertical: -spacing.sm },
  spinner: { width: sizes.minTarget },
});
