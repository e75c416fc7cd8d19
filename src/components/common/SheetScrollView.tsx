import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { useFullHeightSnap } from '@/hooks/common/useFullHeightSnap';

// Also reveals the button under the field.
const FIELD_CLEARANCE = 76;

/** Receives a text field's view when it gets the focus, and `null` when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/** `coveredHeight` is the height of the footer that lies over the bottom edge. */
type SheetScrollViewProps = PropsWithChildren<{ coveredHeight: number }>;

/** A sheet's scrolling body. It keeps the focused field in view as the keyboard shortens it. */
export function SheetScrollView({ coveredHeight, children }: SheetScrollViewProps) {
  const lastVisibleHeight = useRef(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  useFullHeightSnap();

  const setFocusedField = useCallback((field: View | null) => {
    fieldRef.current = field;
  }, []);

  function revealFocusedField(event: LayoutChangeEvent) {
    const visibleHeight = event.nativeEvent.layout.height;
    const hasShrunk = visibleHeight < lastVisibleHeight.current;
    lastVisibleHeight.current = visibleHeight;
    if (!hasShrunk || !fieldRef.current || !contentRef.current) {
      return;
    }
    fieldRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FIELD_CLEARANCE + coveredHeight - visibleHeight);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}>
      <View ref={contentRef} collapsable={false} style={{ paddingBottom: coveredHeight }}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}
