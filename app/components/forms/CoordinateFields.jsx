import { Platform } from 'react-native';
import { TextField } from './Field';
import { FieldPair } from './FieldPair';

// The decimal keypads have no minus sign.
const keyboardType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

export function CoordinateFields({ form }) {
  return (
    <FieldPair>
      <TextField form={form} name="lat" label="Latitude" keyboardType={keyboardType} />
      <TextField form={form} name="lng" label="Longitude" keyboardType={keyboardType} />
    </FieldPair>
  );
}
