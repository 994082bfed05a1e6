import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenHeader } from '../features/app/FullScreenHeader';
import { TimeOfDayDisplay } from '../features/timeOfDay/TimeOfDayDisplay';
import { spacing } from '../theme/tokens';
import { FullScreen } from '../ui/Screen';

export function TimeOfDayScreen(): ReactElement {
  return (
    <FullScreen>
      <View style={styles.header}>
        <FullScreenHeader leaveLabel="Leave clock" />
      </View>
      <TimeOfDayDisplay />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm },
});
