import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, IconActionButton, Screen, Text } from '@/components/common';
import { PlaceMessage } from '@/components/places/PlaceMessage';
import { PlaceRow } from '@/components/places/PlaceRow';
import { PlaceSuggestionList } from '@/components/places/PlaceSuggestionList';
import { useBottomPadding } from '@/hooks/common/useBottomPadding';
import { useInputAppearance } from '@/hooks/common/useInputAppearance';
import { MAX_PLACE_QUERY_LENGTH, usePlaceSuggestions } from '@/hooks/places/usePlaceSuggestions';
import type { ScreenProps } from '@/navigation/types';
import type { Place } from '@/services/placeService';
import { clearRecentPlaces, selectPlace, useSearchStore } from '@/stores/searchStore';

function RecentPlaces({ onSelect }: { onSelect: (place: Place) => void }) {
  const { t } = useTranslation();
  const recentPlaces = useSearchStore((state) => state.recentPlaces);

  if (recentPlaces.length === 0) {
    return (
      <View className="p-4">
        <PlaceMessage
          icon="location"
          title={t('search.places.hintTitle')}
          message={t('search.places.hint')}
        />
      </View>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between pl-4">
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
  const paddingBottom = useBottomPadding();
  const [text, setText] = useState('');
  const mapCenter = useSearchStore((state) => state.viewport?.center);
  const query = usePlaceSuggestions(text, mapCenter);
  const hasText = text.trim() !== '';
  const inputAppearance = useInputAppearance(hasText ? 'subtitle' : 'body');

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
          autoComplete="street-address"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_PLACE_QUERY_LENGTH}
          onChangeText={setText}
          onSubmitEditing={selectFirstSuggestion}
          className="min-h-[52px] min-w-0 flex-1"
          {...inputAppearance}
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
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom }}>
        {hasText ? (
          <PlaceSuggestionList query={query} onSelect={handleSelect} />
        ) : (
          <RecentPlaces onSelect={handleSelect} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
