import { View } from 'react-native';
import { GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { useLargeText } from '../../hooks/useLargeText';
import { Icon, TintedIcon } from './Icon';
import { Row, Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A row of a list. `aside` stands opposite the title; `control` is a separate target in place of the chevron. */
export function ListRow({ icon, tone, title, subtitle, aside, control, onPress, children, testID }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const Body = onPress ? Tappable : View;

  return (
    <Row style={styles.row} testID={testID}>
      <Body style={styles.body} {...(onPress && { onPress })}>
        {icon && !largeText && <TintedIcon name={icon} tone={tone} square />}
        <Column fill style={styles.lines}>
          <Row spread wrap>
            <Text type="strong">{title}</Text>
            {aside}
          </Row>
          {subtitle ? (
            <Text type="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {onPress && !control && <Icon name="chevron-right" />}
      </Body>
      {control}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { borderTopWidth: 1, borderTopColor: palette.hairline },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.medium, paddingVertical: GAP.medium },
  lines: { rowGap: 2 },
}));
