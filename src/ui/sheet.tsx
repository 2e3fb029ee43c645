import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { SheetPresenceContext } from './sheet-provider';
import { Column, Row } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { useAndroidBack } from './use-android-back';

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. A native modal covers it, so forms do not use it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isFocused = useIsFocused();
  const setHasOpenSheet = use(SheetPresenceContext);
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    setHasOpenSheet(true);
    return () => setHasOpenSheet(false);
  }, [setHasOpenSheet]);

  // A link can open another screen while the sheet is up.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  useAndroidBack(onClose);

  // The library also reports the end of the exit animation after unmounting, when another sheet may be open.
  function closeIfMounted(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default makes the whole sheet one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={closeIfMounted}
    >
      <BottomSheetScrollView>
        <Column
          gap="sm"
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Row>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" variant="plain" onPress={onClose} style={styles.closeButton} />
          </Row>
          <Column gap="md">
            <NavigationContext value={navigation}>{children}</NavigationContext>
          </Column>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.background, borderColor: colors.border }]}
    />
  );
}

function Handle(): ReactNode {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    opacity: 0.5,
  },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
  },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
});
