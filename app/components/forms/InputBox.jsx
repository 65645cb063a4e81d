import { useState } from 'react';
import { TextInput } from 'react-native';
import { CORNER, GAP } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { themedStyles, usePalette } from '../../context/Appearance';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

/** A box to type in. */
export function InputBox({ label, icon, invalid = false, onBlur, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);

  function blur() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <Row style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={blur}
        style={styles.typed}
        {...props}
      />
    </Row>
  );
}

export function SearchBox({ label, ...props }) {
  return (
    <InputBox
      label={label}
      placeholder={label}
      icon="search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={80}
      {...props}
    />
  );
}

/** A box of the same look that shows a value and opens a picker. */
export function PickerBox({ label, value, placeholder, icon = 'chevron-down', invalid = false, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      label={`${label}: ${value || placeholder}`}
      onPress={onPress}
      style={[styles.box, styles.picker, invalid && styles.invalid]}
    >
      <Row spread>
        <Text type="input" tone={value ? 'ink' : 'muted'}>
          {value || placeholder}
        </Text>
        <Icon name={icon} />
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: GAP.medium,
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.panel,
  },
  picker: { paddingVertical: GAP.small },
  focused: { borderColor: palette.green.text },
  invalid: { borderColor: palette.red.text },
  typed: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: 11,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
    includeFontPadding: false,
  },
}));
