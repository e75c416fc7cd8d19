import type { PropsWithChildren } from 'react';
import type { RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ThemedRefreshControl } from './ThemedRefreshControl';

import { useBottomPadding } from '@/hooks/common/useBottomPadding';

// Keeps the focused field and its error above an ActionBar that follows the keyboard.
const FOCUSED_FIELD_CLEARANCE = 120;

type ScreenScrollViewProps = PropsWithChildren<{
  gap?: number;
  /** The result of `usePullToRefresh()`. */
  refresh?: Pick<RefreshControlProps, 'refreshing' | 'onRefresh'>;
}>;

/** A screen's scrolling body, with the screen margins. It keeps the focused field visible. */
export function ScreenScrollView({ gap = 12, refresh, children }: ScreenScrollViewProps) {
  const paddingBottom = useBottomPadding(24);

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <ThemedRefreshControl {...refresh} />}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, gap, paddingHorizontal: 20, paddingBottom }}>
      {children}
    </KeyboardAwareScrollView>
  );
}
