// Importing react-native-maps crashes a browser.
export { PinPlot as PinMap } from './PinPlot';
