import Ionicons from '@expo/vector-icons/Ionicons';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';

import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.medium]: Barlow_500Medium,
  [fontFamilies.semiBold]: Barlow_600SemiBold,
  [fontFamilies.display]: BarlowCondensed_700Bold,
  ...Ionicons.font,
};
