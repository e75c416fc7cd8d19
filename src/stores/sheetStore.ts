import { create } from 'zustand';

type SheetState = {
  /** The topmost sheet is last. */
  visibleSheetIds: string[];
  isScreenReaderEnabled: boolean;
};

export const useSheetStore = create<SheetState>(() => ({
  visibleSheetIds: [],
  isScreenReaderEnabled: false,
}));

/** Record a sheet as the topmost one, and return the function that removes the record. */
export function addVisibleSheet(sheetId: string): () => void {
  useSheetStore.setState((state) => ({ visibleSheetIds: [...state.visibleSheetIds, sheetId] }));
  return () =>
    useSheetStore.setState((state) => ({
      visibleSheetIds: state.visibleSheetIds.filter((id) => id !== sheetId),
    }));
}

export function setIsScreenReaderEnabled(isScreenReaderEnabled: boolean): void {
  useSheetStore.setState({ isScreenReaderEnabled });
}
