import BottomSheet from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { ResultList, type ResultListProps } from './ResultList';

import { useSheetAppearance } from '@/hooks/common/useSheetAppearance';

// A strip of the map stays visible above the sheet.
const SNAP_POINTS = ['93%'];

/** The results, in the free part of the map. Unlike `Sheet` it leaves the filters usable. */
export function ResultsSheet(props: ResultListProps) {
  const appearance = useSheetAppearance();

  return (
    <View pointerEvents="box-none" className="flex-1">
      <BottomSheet
        accessible={false}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        {...appearance}
        onClose={props.onClose}>
        <View onAccessibilityEscape={props.onClose} className="flex-1">
          <ResultList {...props} />
        </View>
      </BottomSheet>
    </View>
  );
}
