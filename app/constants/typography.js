import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Platform } from 'react-native';

export const FONT_FILES = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, Poppins_700Bold };

// A browser would draw the letters that Poppins lacks in a serif.
const face = (name, fontSize, lineHeight) => ({
  fontFamily: Platform.OS === 'web' ? `${name}, sans-serif` : name,
  fontSize,
  lineHeight,
});

export const TYPE = {
  title: face('Poppins_700Bold', 24, 32),
  heading: face('Poppins_600SemiBold', 18, 26),
  section: face('Poppins_600SemiBold', 16, 24),
  input: face('Poppins_400Regular', 16),
  strong: face('Poppins_600SemiBold', 14, 21),
  medium: face('Poppins_500Medium', 14, 21),
  body: face('Poppins_400Regular', 14, 21),
  label: face('Poppins_500Medium', 12, 18),
  caption: face('Poppins_400Regular', 12, 18),
  tab: face('Poppins_500Medium', 10, 16),
};
