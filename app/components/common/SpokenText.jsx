import { NavigationContext } from '@react-navigation/native';
import { Children, isValidElement, useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { joinWithCommas } from '../../utils/words';
import { Text } from './Text';

// Leaves out what a child component draws by itself, so a ticking "2 min ago" is not read out every minute.
const wordsOf = (children) =>
  Children.toArray(children)
    .map((child) => (isValidElement(child) ? wordsOf(child.props.children) : child))
    .join('');

/**
 * Text that a screen reader says when it appears or changes on the screen in view. Browsers do that for its role.
 * Phones must be told: React Native's Text ignores `aria-live`, and iOS has no live regions. `about` is said first.
 */
export function SpokenText({ about, ...props }) {
  const navigation = useContext(NavigationContext);
  const words = joinWithCommas(about, wordsOf(props.children));

  useEffect(() => {
    if (Platform.OS === 'web' || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [navigation, words]);

  return <Text role="alert" aria-live="polite" {...props} />;
}
