// Importing react-native-maps crashes a browser.
import { OutlineMap } from './OutlineMap';
import { Viewport } from './Viewport';

export function PinMap(props) {
  return <Viewport Surface={OutlineMap} {...props} />;
}
