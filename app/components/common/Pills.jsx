import { CORNER } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A pill, green when chosen. `opens` marks one that opens a sheet. */
export function Pill({ word, icon, chosen = false, opens = false, ...props }) {
  const styles = useStyles();
  const tone = chosen ? 'onFill' : 'ink';
  return (
    <Tappable label={word} style={styles.target} {...props}>
      <Row style={[styles.pill, chosen && styles.chosen]}>
        {icon && <Icon name={icon} tone={tone} size={14} />}
        <Text type="label" tone={tone} numberOfLines={1}>
          {word}
        </Text>
        {opens && <Icon name="chevron-down" tone={tone} size={14} />}
      </Row>
    </Tappable>
  );
}

/** One choice among a few. `options` maps each value to its `{ word, icon }`. */
export function Pills({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries(options).map(([option, { word, icon }]) => (
        <Pill
          key={option}
          role="radio"
          aria-checked={option === value}
          chosen={option === value}
          word={word}
          icon={icon}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { columnGap: 6, rowGap: 0 },
  target: { maxWidth: '100%', flexShrink: 1 },
  pill: {
    minHeight: 34,
    columnGap: 6,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: CORNER.round,
    backgroundColor: palette.control,
  },
  chosen: { backgroundColor: palette.green.text },
}));
