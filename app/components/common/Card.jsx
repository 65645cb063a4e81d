import { View } from 'react-native';
import { CORNER, GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function CardHeading({ icon, title, children }) {
  return (
    <Row spread wrap>
      <Row>
        {icon && <Icon name={icon} tone="green" />}
        <Text type="section" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

export function Card({ icon, title, aside, children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]} {...props}>
      {title && (
        <CardHeading icon={icon} title={title}>
          {aside}
        </CardHeading>
      )}
      {children}
    </View>
  );
}

/** A grey ground for figures inside a card. */
export function Panel({ style, ...props }) {
  return <View style={[useStyles().panel, style]} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  frame: {
    gap: GAP.medium,
    padding: GAP.gutter,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  panel: { gap: GAP.small, padding: GAP.medium, borderRadius: CORNER.panel, backgroundColor: palette.panel },
}));
