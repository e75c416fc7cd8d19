import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

// Also reveals the button under the field.
const FIELD_CLEARANCE = 76;

/** Receives a text field's view when it gets the focus, and `null` when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/** A sheet's scrolling body. It keeps the focused field in view as the keyboard shortens it. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);

  const setFocusedField = useCallback((field: View | null) => {
    fieldRef.current = field;
  }, []);

  function revealFocusedField(event: LayoutChangeEvent) {
    const visibleHeight = event.nativeEvent.layout.height;
    if (!fieldRef.current || !contentRef.current) {
      return;
    }
    fieldRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FIELD_CLEARANCE - visibleHeight);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}>
      <View ref={contentRef} collapsable={false}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}
