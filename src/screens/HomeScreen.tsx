import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClockChip } from '../features/device/ClockChip';
import { FavouritesStrip } from '../features/home/FavouritesStrip';
import { ModeGrid } from '../features/home/ModeGrid';
import { RoundAlertsOffer } from '../features/roundAlerts/RoundAlertsOffer';
import { Screen, ScreenScroll } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader
        title="Home"
        trailing={
          <ClockChip onOpenDevice={() => navigation.navigate('Tabs', { screen: 'Device' })} />
        }
      />
      <ScreenScroll>
        <RoundAlertsOffer />
        <FavouritesStrip />
        <ModeGrid />
      </ScreenScroll>
    </Screen>
  );
}
