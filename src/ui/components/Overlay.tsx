import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../useTheme';

export interface OverlayProps {
  isVisible: boolean;
  /** The user pressed the backdrop, the close button or Android's Back. */
  onRequestClose: () => void;
  /**
   * The overlay has left the screen. iOS ignores a modal or a picker that is presented earlier,
   * so open the next one here.
   */
  onDismissed?: () => void;
  children: ReactNode;
}

/** The modal window and backdrop under Sheet and Dialog. */
export function Overlay({
  isVisible,
  onRequestClose,
  onDismissed,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wasVisible = useRef(isVisible);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // Modal does not call `onDismiss` on Android, where it closes at once.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyDismissed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable aria-hidden onPress={onRequestClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={styles.content}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1 },
}));
