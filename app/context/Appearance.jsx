import { createContext, useContext, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { PALETTES } from '../constants/palettes';
import { setSystemAppearance } from '../services/systemAppearance';

const PaletteContext = createContext(PALETTES.light);

export function AppearanceProvider({ children }) {
  const choice = useSelector((state) => state.device.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => setSystemAppearance(choice), [choice]);

  return <PaletteContext value={PALETTES[choice === 'system' ? systemScheme : choice]}>{children}</PaletteContext>;
}

export const usePalette = () => useContext(PaletteContext);

/** The colour for text or an icon: a tone's text shade, or a plain token such as `ink`. */
export function useTextColour(tone) {
  const token = usePalette()[tone];
  return token.text ?? token;
}

/** Makes a hook that gives the style sheet for the current palette. */
export function themedStyles(stylesFor) {
  const sheets = {
    light: StyleSheet.create(stylesFor(PALETTES.light)),
    dark: StyleSheet.create(stylesFor(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[usePalette().scheme];
  };
}
