import { radii, spacing } from '../../theme/tokens';
import type { TextVariant } from '../../ui/Text';
import { useWindowLayout } from '../../ui/useWindowLayout';

interface BoardMetrics {
  gap: number;
  panelRadius: number;
  /** The height of the bar that a result or a hold takes from the panels. */
  barHeight: number;
  nameText: TextVariant;
  labelText: TextVariant;
  figureText: TextVariant;
  badgeFontSize: number;
}

const SMALL_METRICS: BoardMetrics = {
  gap: spacing.xs,
  panelRadius: radii.card,
  barHeight: 52,
  nameText: 'strong',
  labelText: 'caption',
  figureText: 'displaySmall',
  badgeFontSize: 15,
};

const PHONE_METRICS: BoardMetrics = {
  gap: spacing.sm,
  panelRadius: radii.sheet,
  barHeight: 60,
  nameText: 'heading',
  labelText: 'label',
  figureText: 'displayMedium',
  badgeFontSize: 17,
};

const TABLET_METRICS: BoardMetrics = {
  gap: spacing.md,
  panelRadius: radii.panel,
  barHeight: 96,
  nameText: 'displayLarge',
  labelText: 'title',
  figureText: 'displayLarge',
  badgeFontSize: 36,
};

/** The Scoreboard fills the window and never scrolls, so its spacing and text follow the window. */
export function useBoardMetrics(): BoardMetrics {
  const { isSmall, isTablet } = useWindowLayout();
  if (isTablet) return TABLET_METRICS;
  return isSmall ? SMALL_METRICS : PHONE_METRICS;
}
