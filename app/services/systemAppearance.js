import { Appearance } from 'react-native';

/** Makes the keyboard, pickers and other system parts follow the user's choice. */
export function setSystemAppearance(choice) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
