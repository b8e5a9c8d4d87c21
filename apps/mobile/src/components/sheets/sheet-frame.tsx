import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/theme';
import { Toaster } from '../toaster';

export interface SheetFrameProps {
  label: string;
  /** A request: the sheet stays until its parent unmounts it. */
  onClose(): void;
  children: ReactNode;
}

// A Modal rather than the library's portal, which would cut the children off from React context.
export function SheetFrame({ label, onClose, children }: SheetFrameProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const closeByDrag = (): void => {
    onClose();
    sheet.current?.expand();
  };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <Pressable accessible={false} style={styles.backdrop} onPress={onClose} />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
          <View pointerEvents="box-none" style={styles.fill}>
            <BottomSheet
              ref={sheet}
              // As one accessible element, it would hide its own fields from VoiceOver.
              accessible={false}
              enablePanDownToClose
              topInset={insets.top + space.lg}
              backgroundStyle={styles.sheet}
              handleIndicatorStyle={styles.handle}
              onClose={closeByDrag}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  role="dialog"
                  aria-label={label}
                  onAccessibilityEscape={onClose}
                  style={{ paddingBottom: insets.bottom }}
                >
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        {/* There a modal is a window of its own, which covers the app's toasts. */}
        {Platform.OS === 'android' && <Toaster />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: { backgroundColor: colors.card, borderRadius: radii.sheet },
  handle: { backgroundColor: colors.borderStrong, width: 40 },
});
