import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconActionButton } from './IconActionButton';
import { SheetLayer } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

import { useBackPress } from '@/hooks/common/useBackPress';
import { useBottomPadding } from '@/hooks/common/useBottomPadding';
import { useSheetAppearance } from '@/hooks/common/useSheetAppearance';
import { addVisibleSheet } from '@/stores/sheetStore';

const FOOTER_GAP = 16;

const styles = StyleSheet.create({
  // `display: 'none'` would give the sheet a container without height, which closes it.
  hidden: { opacity: 0, pointerEvents: 'none', transform: [{ translateX: '100%' }] },
});

export type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  /** Set this when `onClose` may leave the sheet open, so that no gesture slides it away. */
  isPinned?: boolean;
  /** Stays at the bottom edge while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}>;

/**
 * A modal bottom sheet that is as tall as its content and stays above the keyboard.
 *
 * The content renders in a portal one commit after its parent, so keep a text field's state in a
 * component inside the sheet. Otherwise the caret jumps while typing.
 *
 * While another screen covers its own, the sheet is hidden and keeps its input.
 */
export function Sheet(props: SheetProps) {
  const navigation = use(NavigationContext);
  if (!props.isOpen) {
    return null;
  }
  return (
    <Portal>
      {/* The portal's host is outside the screen, whose focus the sheet follows. */}
      <NavigationContext value={navigation}>
        <SheetOverlay {...props} />
      </NavigationContext>
    </Portal>
  );
}

function SheetOverlay(props: SheetProps) {
  const isFocused = useIsFocused();
  const sheetId = useId();
  useBackPress(true, props.onClose);

  useEffect(() => (isFocused ? addVisibleSheet(sheetId) : undefined), [isFocused, sheetId]);

  return (
    <View
      role="dialog"
      aria-modal={isFocused}
      aria-hidden={!isFocused}
      aria-label={props.title}
      onAccessibilityEscape={props.onClose}
      style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}>
      {/* Without `automaticOffset`, the keyboard covers as much as the offline banner is tall. */}
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        <SheetLayer sheetId={sheetId}>
          <SheetPanel {...props} />
        </SheetLayer>
      </KeyboardAvoidingView>
    </View>
  );
}

function SheetPanel({ title, isPinned, footer, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(20);
  const [footerHeight, setFooterHeight] = useState(0);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isPinned ? 'none' : 'close'}
      />
    ),
    [isPinned]
  );

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose={!isPinned}
      // Dragging the content would take the gestures of pickers and text fields.
      enableContentPanningGesture={false}
      topInset={insets.top + 16}
      backdropComponent={renderBackdrop}
      {...appearance}
      onClose={onClose}>
      <SheetScrollView coveredHeight={footerHeight}>
        <View className="gap-3 px-5" style={{ paddingBottom: footer ? FOOTER_GAP : paddingBottom }}>
          <View className="-mr-2 flex-row items-start gap-2">
            <Text role="heading" variant="title" className="flex-1 self-center py-2">
              {title}
            </Text>
            <IconActionButton
              icon="close"
              label={t('common.close')}
              color="onSurfaceVariant"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </SheetScrollView>
      {/* The sheet takes its height from the scroll view's content, so the footer overlaps it. */}
      {footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="border-t border-outlineVariant bg-surface px-5 pt-3"
          style={{ marginTop: -footerHeight, paddingBottom }}>
          {footer}
        </View>
      )}
    </BottomSheet>
  );
}
