import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ResultList, type ResultListProps } from './ResultList';

import { Button } from '@/components/common';
import { useSheetAppearance } from '@/hooks/common/useSheetAppearance';

// The search bar, the filters and a strip of the map stay visible above the sheet.
const TOP_CLEARANCE = 164;
const SNAP_POINTS = ['100%'];

/** The results over the map. Unlike `Sheet` it is not modal, so the filters stay usable. */
export function ResultsSheet({ onClose, ...listProps }: ResultListProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose])
  );

  return (
    <BottomSheet
      accessible={false}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      enableOverDrag={false}
      topInset={insets.top + TOP_CLEARANCE}
      {...appearance}
      onClose={onClose}>
      <View className="flex-1">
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
  );
}
