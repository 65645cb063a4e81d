import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTRED_COLUMN, CORNER, GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { useReducedMotion } from '../../context/Motion';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

/**
 * A bottom sheet, open for as long as it is mounted. `tall` is for children that scroll by themselves. While it holds
 * `unsaved` text, a tap outside only puts the keyboard away.
 */
export function Sheet({ title, tall = false, unsaved = false, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';

  // A modal would otherwise stay over whichever screen a notification or a link opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={animation}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + GAP.large }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={unsaved ? Keyboard.dismiss : onClose}
        />
        <View
          style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.grip} />
          <Row spread style={styles.lead}>
            <Text type="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <RoundButton icon="x" label="Close" onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...CENTRED_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
  tall: { height: 600 },
  grip: {
    width: 40,
    height: 4,
    marginTop: GAP.small,
    alignSelf: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.border,
  },
  lead: { paddingHorizontal: GAP.gutter, paddingVertical: GAP.small },
  body: { gap: GAP.gutter, padding: GAP.gutter, paddingTop: 0 },
}));
