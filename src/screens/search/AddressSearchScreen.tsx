import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, IconActionButton, Screen, Text } from '@/components/common';
import { PlaceRow } from '@/components/places/PlaceRow';
import { PlaceSuggestionList } from '@/components/places/PlaceSuggestionList';
import { MAX_PLACE_QUERY_LENGTH, usePlaceSuggestions } from '@/hooks/places/usePlaceSuggestions';
import type { ScreenProps } from '@/navigation/types';
import type { Place } from '@/services/placeService';
import { clearRecentPlaces, selectPlace, useSearchStore } from '@/stores/searchStore';
import { typography, useTheme } from '@/theme/theme';

function RecentPlaces({ onSelect }: { onSelect: (place: Place) => void }) {
  const { t } = useTranslation();
  const recentPlaces = useSearchStore((state) => state.recentPlaces);

  if (recentPlaces.length === 0) {
    return (
      <Text color="onSurfaceVariant" className="px-8 py-6 text-center">
        {t('search.places.hint')}
      </Text>
    );
  }
  return (
    <>
      <View className="flex-row items-center justify-between pl-4">
        <Text role="heading" variant="label" color="onSurfaceVariant">
          {t('search.places.recent')}
        </Text>
        <Button
          label={t('search.places.clearRecent')}
          variant="text"
          size="small"
          onPress={clearRecentPlaces}
        />
      </View>
      {recentPlaces.map((place) => (
        <PlaceRow key={place.label} place={place} icon="time-outline" onSelect={onSelect} />
      ))}
    </>
  );
}

export function AddressSearchScreen({ navigation }: ScreenProps<'AddressSearch'>) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [text, setText] = useState('');
  const mapCenter = useSearchStore((state) => state.viewport?.center);
  const query = usePlaceSuggestions(text, mapCenter);
  const hasText = text.trim() !== '';
  const { fontFamily, fontSize } = typography[hasText ? 'subtitle' : 'body'];

  function handleSelect(place: Place) {
    selectPlace(place);
    navigation.goBack();
  }

  function selectFirstSuggestion() {
    const [place] = query.data ?? [];
    if (place && hasText && !query.isPlaceholderData) {
      handleSelect(place);
    }
  }

  return (
    <Screen isPlain>
      <View className="mx-4 my-2 flex-row items-center rounded-full bg-surfaceVariant px-1">
        <IconActionButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <TextInput
          aria-label={t('search.places.field')}
          placeholder={t('search.placeholder')}
          value={text}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={scheme}
          maxLength={MAX_PLACE_QUERY_LENGTH}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          onChangeText={setText}
          onSubmitEditing={selectFirstSuggestion}
          className="min-h-[52px] min-w-0 flex-1"
          style={{ fontFamily, fontSize, color: colors.onSurface }}
        />
        {text !== '' && (
          <IconActionButton
            icon="close-circle"
            label={t('search.clearAddress')}
            color="outline"
            onPress={() => setText('')}
          />
        )}
      </View>
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
        {hasText ? (
          <PlaceSuggestionList query={query} onSelect={handleSelect} />
        ) : (
          <RecentPlaces onSelect={handleSelect} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
