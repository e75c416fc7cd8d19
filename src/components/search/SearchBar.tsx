import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconActionButton, Text, Touchable } from '@/components/common';
import { clearPlace, useSearchStore } from '@/stores/searchStore';
import { useTheme } from '@/theme/theme';

/** Shows the searched place and opens the address search. */
export function SearchBar() {
  const { t } = useTranslation();
  const { floatingShadow } = useTheme();
  const navigation = useNavigation();
  const place = useSearchStore((state) => state.place);

  return (
    <View
      className="min-h-[52px] flex-1 flex-row items-center rounded-full bg-surface pr-1"
      style={{ boxShadow: floatingShadow }}>
      <Touchable
        accessibilityHint={t('search.searchBarHint')}
        onPress={() => navigation.navigate('AddressSearch')}
        className="min-h-[52px] flex-1 flex-row items-center gap-2.5 pl-4">
        <Icon name="search" size={20} />
        <Text
          variant={place ? 'subtitle' : 'body'}
          color={place ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1">
          {place?.label ?? t('search.placeholder')}
        </Text>
      </Touchable>
      {place && (
        <IconActionButton
          icon="close-circle"
          label={t('search.clearAddress')}
          color="outline"
          onPress={clearPlace}
        />
      )}
    </View>
  );
}
