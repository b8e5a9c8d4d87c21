import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useIsDesk } from '../layout';
import { colors, radii, shadows, widths } from '@/theme';
import type { SheetFrameProps } from './sheet-frame';

export function SheetFrame({ label, onClose, children }: SheetFrameProps): ReactNode {
  const isDesk = useIsDesk();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.frame, isDesk && styles.centred]}>
        <div style={BACKDROP} onClick={onClose} />
        <ScrollView style={[styles.sheet, isDesk && styles.dialog]}>{children}</ScrollView>
      </View>
    </Modal>
  );
}

// A plain element, so that the dialog's focus starts on its content and not on the backdrop.
const BACKDROP = { position: 'absolute', inset: 0, background: colors.backdrop } as const;

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: widths.sheet,
    maxHeight: '90%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  dialog: { borderRadius: radii.sheet },
});
