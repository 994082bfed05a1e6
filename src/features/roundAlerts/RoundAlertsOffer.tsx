import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRunInProgress } from '../../domain/run/runState';
import { shouldOfferRoundAlerts } from '../../stores/roundAlertsStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { commonStyles } from '../../ui/commonStyles';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { useRoundAlertsStore, useRunStore, useStores } from '../app/appContext';

import { useTurnOnRoundAlerts } from './useTurnOnRoundAlerts';

/** The card on Home that offers round alerts once, after the first run. */
export function RoundAlertsOffer(): ReactElement | null {
  const { dismissOffer } = useStores().roundAlertsStore.getState();
  const turnOn = useTurnOnRoundAlerts();
  const hasRunInProgress = useRunStore(({ run }) => isRunInProgress(run));
  const isOffered = useRoundAlertsStore((state) => shouldOfferRoundAlerts(state, hasRunInProgress));
  if (!isOffered) return null;

  return (
    <Card style={styles.card}>
      <Row
        title="Never miss the bell"
        detail="Round alerts show each round on your lock screen, and ring if the timer's own sound can't."
        leading={<IconBadge icon="notifications" />}
      />
      <View style={commonStyles.buttonRow}>
        <Button
          label="Not now"
          variant="outline"
          size="small"
          onPress={dismissOffer}
          style={commonStyles.fill}
        />
        <Button label="Turn on alerts" size="small" onPress={turnOn} style={commonStyles.fill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
});
