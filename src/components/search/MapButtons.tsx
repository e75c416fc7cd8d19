import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, IconActionButton, Text, Touchable } from '@/components/common';
import { useTheme } from '@/theme/theme';
import { formatNumber } from '@/utils/numbers';

type MapButtonsProps = {
  spaceCount: number | undefined;
  isLoading: boolean;
  hasLocation: boolean;
  isLocating: boolean;
  onOpenList: () => void;
  onLocate: () => void;
};

export function MapButtons(props: MapButtonsProps) {
  const { spaceCount, isLoading, hasLocation, isLocating } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { floatingShadow } = useTheme();
  const listLabel = spaceCount
    ? t('search.listWithCount', { value: formatNumber(spaceCount) })
    : t('search.list');

  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2">
      <Touchable
        aria-label={listLabel}
        aria-busy={isLoading}
        onPress={props.onOpenList}
        className="mr-auto min-h-11 shrink flex-row items-center gap-2 rounded-full bg-surface px-4"
        style={{ boxShadow: floatingShadow }}>
        {isLoading ? <ActivityIndicator size={18} /> : <Icon name="list" size={18} />}
        <Text aria-live="polite" variant="bodyBold" className="shrink">
          {listLabel}
        </Text>
      </Touchable>
      <IconActionButton
        icon="heart-outline"
        label={t('favourites.title')}
        variant="floating"
        onPress={() => navigation.navigate('Favourites')}
      />
      <IconActionButton
        icon={hasLocation ? 'navigate' : 'navigate-outline'}
        label={t('search.location.locate')}
        variant="floating"
        color="primary"
        isDisabled={isLocating}
        onPress={props.onLocate}
      />
    </View>
  );
}
