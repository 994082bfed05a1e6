import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ConnectionState } from '../../ledClock/connection';
import { colors, radii, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { InlineError } from '../../ui/InlineError';
import { Text } from '../../ui/Text';
import { useDeviceStore, useStores } from '../app/appContext';

import { ClockPreview } from './ClockPreview';
import { FAILURE_MESSAGES } from './notices';
import { selectCurrentClock, selectIsRemembered } from './selectors';

function describeConnection(connection: ConnectionState): string {
  switch (connection.status) {
    case 'connected':
      return `Firmware ${connection.firmware}`;
    case 'connecting':
      return 'Connecting…';
    case 'reconnecting':
      return 'Connection lost. Retrying…';
    case 'disconnected':
      return 'Not connected';
  }
}

/** The current clock in every state of its connection. */
export function ClockCard(): ReactElement | null {
  const { disconnect, retry } = useStores().deviceStore.getState();
  const connection = useDeviceStore((state) => state.connection);
  const name = useDeviceStore((state) => selectCurrentClock(state)?.name);
  const isRemembered = useDeviceStore(selectIsRemembered);
  if (name === undefined) return null;

  const { status } = connection;
  const failure = connection.status === 'disconnected' ? connection.failure : null;
  return (
    <Card>
      <View style={styles.display}>
        {status === 'connected' && <ClockPreview />}
        {status === 'disconnected' && <Icon name="tv-outline" size={48} color={colors.inactive} />}
        {(status === 'connecting' || status === 'reconnecting') && (
          <ActivityIndicator aria-hidden size="large" color={colors.amber} />
        )}
      </View>
      <View style={[commonStyles.spacedRow, styles.summary]}>
        <View style={styles.texts}>
          <Text role="heading" variant="strong">
            {name}
          </Text>
          <Text variant="detail" color={colors.secondaryText}>
            {describeConnection(connection)}
          </Text>
        </View>
        <View style={styles.action}>
          {status === 'disconnected' ? (
            <Button
              size="small"
              label={failure ? 'Try again' : 'Connect'}
              onPress={() => void retry()}
            />
          ) : (
            <Button
              size="small"
              variant="outline"
              label={status === 'connected' ? 'Disconnect' : 'Cancel'}
              onPress={disconnect}
            />
          )}
        </View>
      </View>
      <InlineError message={failure && FAILURE_MESSAGES[failure]} />
      {failure && !isRemembered && (
        <Button size="small" variant="outline" label="Dismiss" onPress={disconnect} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  display: {
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl + spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.black,
  },
  // The button wraps below a long name or large text, and only then grows to the full width.
  summary: { flexWrap: 'wrap' },
  texts: { flexGrow: 1000, flexShrink: 1, gap: 2 },
  action: { flexGrow: 1 },
});
