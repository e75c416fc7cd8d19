import BottomSheet from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultList, type ResultListProps } from './ResultList';

import { Button } from '@/components/common';
import { useSheetAppearance } from '@/hooks/common/useSheetAppearance';

// A strip of the map stays visible above the sheet.
const SNAP_POINTS = ['93%'];

/** The results, in the free part of the map. Unlike `Sheet` it leaves the filters usable. */
export function ResultsSheet({ onClose, ...listProps }: ResultListProps & { onClose: () => void }) {
  const { t } = useTranslation();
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
        onClose={onClose}>
        <View onAccessibilityEscape={onClose} className="flex-1">
          <ResultList {...listProps} />
          <Button
            label={t('search.showMap')}
            icon="map"
            variant="solid"
            size="small"
            onPress={onClose}
            className="absolute bottom-4 self-center"
          />
        </View>
      </BottomSheet>
    </View>
  );
}
