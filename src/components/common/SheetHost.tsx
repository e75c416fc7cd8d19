import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { setIsScreenReaderEnabled, useSheetStore } from '@/stores/sheetStore';

/**
 * Holds one sheet or, without `sheetId`, the screens. A screen reader reaches only the topmost
 * layer: `aria-modal` has no effect on Android, and on iOS it hides only a view's siblings.
 */
export function SheetLayer({ sheetId, children }: PropsWithChildren<{ sheetId?: string }>) {
  const isHidden = useSheetStore(
    (state) => state.isScreenReaderEnabled && state.visibleSheetIds.at(-1) !== sheetId
  );

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      className="flex-1">
      {children}
    </View>
  );
}

/** Renders the open sheets over `children`. */
export function SheetHost({ children }: PropsWithChildren) {
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsScreenReaderEnabled
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal.Host>
      <SheetLayer>{children}</SheetLayer>
    </Portal.Host>
  );
}
