import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '@/hooks/common/useBottomPadding';

const VERTICAL_PADDING = 12;

/** The bar of primary actions at the bottom of a screen. It rises with the keyboard. */
export function ActionBar({ children }: PropsWithChildren) {
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }}>
      <View
        className="gap-2 border-t border-outlineVariant bg-surface px-5"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom }}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}
