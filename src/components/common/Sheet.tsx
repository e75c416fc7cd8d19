import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconActionButton } from './IconActionButton';
import { Text } from './Text';

import { useBottomPadding } from '@/hooks/common/useBottomPadding';
import { useSheetAppearance } from '@/hooks/common/useSheetAppearance';

const OPEN_INDEX = 0;

export type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  /** Set this when `onClose` may leave the sheet open, so that no gesture slides it away. */
  isPinned?: boolean;
  onClose: () => void;
}>;

/**
 * A modal bottom sheet that is as tall as its content and stays above the keyboard.
 *
 * The content renders in a portal one commit after its parent, so keep a text field's state in a
 * component inside the sheet. Otherwise the caret jumps while typing.
 */
export function Sheet(props: SheetProps) {
  if (!props.isOpen) {
    return null;
  }
  return (
    <Portal>
      {/* Without `automaticOffset`, the keyboard covers as much as the offline banner is tall. */}
      <KeyboardAvoidingView automaticOffset behavior="padding" style={StyleSheet.absoluteFill}>
        <OpenSheet {...props} />
      </KeyboardAvoidingView>
    </Portal>
  );
}

function OpenSheet({ title, isPinned, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(20);

  // The latest subscription takes the press, so subscribing once gives it to the topmost sheet.
  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={OPEN_INDEX}
        disappearsOnIndex={-1}
        pressBehavior={isPinned ? OPEN_INDEX : 'close'}
      />
    ),
    [isPinned]
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="flex-1">
      <BottomSheet
        accessible={false}
        enablePanDownToClose={!isPinned}
        // Dragging the content would take the gestures of pickers and text fields.
        enableContentPanningGesture={false}
        topInset={insets.top + 16}
        backdropComponent={renderBackdrop}
        {...appearance}
        onClose={onClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-5" style={{ paddingBottom }}>
            <View className="-mr-2 flex-row items-center gap-2">
              <Text role="heading" variant="title" className="flex-1">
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
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
