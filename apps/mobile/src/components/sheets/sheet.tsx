import { t } from '@lingui/core/macro';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { SheetFrame } from './sheet-frame';
import { Button, IconButton } from '../button';
import { surfaces } from '../layout';
import { fonts, space } from '@/theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Closing then asks first. */
  hasChanges?: boolean;
  children: ReactNode;
}

export function DiscardQuestion({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}): ReactElement {
  return (
    <>
      <Text style={fonts.body}>{t`What you entered has not been saved.`}</Text>
      <Button label={t`Keep editing`} onPress={onKeep} />
      <Button label={t`Discard`} look="danger" onPress={onDiscard} />
    </>
  );
}

/** The app's one sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, hasChanges, children }: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const requestClose = hasChanges ? () => setIsAsking(true) : onClose;

  // The browser's Back button can leave the screen from under its sheet.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', requestClose));

  return (
    <SheetFrame label={title} onClose={requestClose}>
      <View style={styles.content}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} style={[fonts.empty, surfaces.grow]}>
            {title}
          </Text>
          <IconButton label={t`Close`} icon="close" onPress={requestClose} />
        </View>
        {isAsking ? (
          <DiscardQuestion onKeep={() => setIsAsking(false)} onDiscard={onClose} />
        ) : (
          children
        )}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    paddingTop: space.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
