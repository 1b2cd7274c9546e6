import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from './font-families';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.display]: BarlowCondensed_700Bold,
    [FONT_FAMILIES.body]: Inter_400Regular,
    [FONT_FAMILIES.strong]: Inter_600SemiBold,
  });
}
