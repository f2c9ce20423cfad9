import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Asset } from 'expo-asset';

/** One family with three weights, so that `fontWeight` also reaches the Korean fallback font. */
export function loadFonts(): void {
  for (const [weight, file] of Object.entries({ 400: regular, 600: semiBold, 700: bold })) {
    document.fonts.add(new FontFace('Inter', `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' }));
  }
  // Otherwise each icon of the first screen is drawn twice. An icon asks again if this fails.
  Ionicons.loadFont().catch(() => undefined);
}
