import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import { formatRound, PHASE_WORDS } from '../../domain/run/runLabels';
import { getCurrentSegment, isRunInProgress, type RunState } from '../../domain/run/runState';
import { getDisplaySec, getElapsedSec } from '../../domain/run/runTimes';
import { hasRounds } from '../../domain/workout/segment';
import { radii, sizes, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useRunStore, useStores } from '../app/appContext';

import { getRunRoute } from './getRunRoute';
import { getPanelColors } from './panelColors';
import { useRun } from './useRun';

/** Shows above the tabs a run that is in progress, or one that finished meanwhile. */
export function RunBanner(): ReactElement | null {
  const isFocused = useIsFocused();
  const hasRunToShow = useRunStore(({ run }) => isRunInProgress(run) || run?.status === 'finished');
  return isFocused && hasRunToShow ? <BannerContent /> : null;
}

function getStatusWord({ status, phase, plan }: RunState): string {
  if (status === 'paused') return 'PAUSED';
  if (plan.kind === 'training') return PHASE_WORDS[phase];
  return status === 'finished' ? 'TIME' : 'RUNNING';
}

function getBannerText(run: RunState): string {
  const showsRound = run.status !== 'finished' && hasRounds(getCurrentSegment(run).mode);
  return `${getStatusWord(run)} · ${showsRound ? `Round ${formatRound(run)}` : run.plan.name}`;
}

function BannerContent(): ReactElement {
  const navigation = useNavigation();
  const { start, pause, close } = useStores().runStore.getState();
  const { contentColor, ...panelColors } = useRun(getPanelColors);
  const { status, text, route } = useRun((run) => ({
    status: run.status,
    text: getBannerText(run),
    route: getRunRoute(run),
  }));
  const startControl = { icon: 'play', label: 'Start', onPress: start } as const;
  const control = {
    idle: startControl,
    paused: startControl,
    running: { icon: 'pause', label: 'Pause', onPress: pause } as const,
    finished: { icon: 'close', label: 'Close timer', onPress: close } as const,
  }[status];

  return (
    <View style={[commonStyles.contentColumn, styles.margin]}>
      <View style={[styles.banner, panelColors]}>
        <Touchable
          aria-label={`Return to timer, ${text}`}
          onPress={() => navigation.navigate(route)}
          style={[commonStyles.row, styles.summary]}
        >
          <BannerTime color={contentColor} />
          <Text isCompact variant="strong" color={contentColor} numberOfLines={1}>
            {text}
          </Text>
        </Touchable>
        <IconButton {...control} color={contentColor} style={styles.control} />
      </View>
    </View>
  );
}

function BannerTime({ color }: { color: string }): ReactElement {
  const timeSec = useRun((run) =>
    run.status === 'finished' && run.plan.kind === 'training'
      ? getElapsedSec(run)
      : getDisplaySec(run),
  );
  return (
    <Text variant="displayMedium" color={color} style={styles.time}>
      {formatDuration(timeSec)}
    </Text>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  banner: {
    flexDirection: 'row',
    minHeight: sizes.largeTarget,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  summary: { flex: 1, paddingLeft: spacing.lg },
  time: { flexShrink: 0 },
  control: { width: sizes.largeTarget },
});
