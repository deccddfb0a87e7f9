import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, spacing, useTheme } from '../../theme';
import { Touchable } from '../Touchable';
import {
  createPresentationLock,
  PresentationLockContext,
  usePresentationLock,
} from './presentationLock';

export interface ModalProps {
  isVisible: boolean;
  /** Called on a backdrop press, Android back, or the close button. */
  onClose: () => void;
  /** Called once the modal has gone, which is when a native picker may be presented. */
  onHidden?: () => void;
}

interface ModalLayerProps extends ModalProps {
  position: 'bottom' | 'center';
  children: ReactNode;
}

/**
 * The base of sheets and dialogs. Sibling modals are shown one after another; to show a modal on
 * top of another, render it among that modal's children.
 */
export const ModalLayer = ({
  isVisible,
  onClose,
  onHidden,
  position,
  children,
}: ModalLayerProps) => {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSliding = !useReducedMotion() && position === 'bottom';
  const { hasLock, release } = usePresentationLock(isVisible);
  const [childLock] = useState(createPresentationLock);

  // The parent usually clears its data on close; the exit animation shows the last content, inert.
  const lastVisibleChildren = useRef(children);
  useEffect(() => {
    if (isVisible) {
      lastVisibleChildren.current = children;
    }
  });

  // `onModalHide` never fires for a modal that was withdrawn before it was first rendered.
  const isPresented = useRef(false);
  useEffect(() => {
    if (hasLock && !isVisible && !isPresented.current) {
      release();
    }
  });

  // Dismissing the keyboard first keeps a stray tap from discarding typed text.
  // React Native's own `Keyboard` watches only the main window, which an Android modal is not.
  const handleBackdropPress = () =>
    KeyboardController.isVisible() ? KeyboardController.dismiss() : onClose();

  if (!hasLock) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalWillShow={() => {
        isPresented.current = true;
      }}
      onModalHide={() => {
        isPresented.current = false;
        release();
        onHidden?.();
      }}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={MOTION_DURATION_MS}
      animationOutTiming={MOTION_DURATION_MS}
      backdropTransitionInTiming={MOTION_DURATION_MS}
      backdropTransitionOutTiming={MOTION_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={isDark ? 0.7 : 0.5}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill} pointerEvents={isVisible ? 'auto' : 'none'}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={onClose}
          style={[styles.fill, styles[position], { paddingTop: insets.top + spacing.lg }]}
        >
          <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            testID="modal-backdrop"
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <PresentationLockContext value={childLock}>
            {isVisible ? children : lastVisibleChildren.current}
          </PresentationLockContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
