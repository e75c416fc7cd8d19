import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/common';
import { useOwnedSpaces } from '@/hooks/spaceEditor/useOwnedSpaces';
import { isPublished } from '@/utils/listingStatus';

type SpaceFilterProps = {
  /** `undefined` selects all spaces. */
  spaceId: string | undefined;
  onChange: (spaceId: string | undefined) => void;
};

/** Renders nothing for an owner with one published space. */
export function SpaceFilter({ spaceId, onChange }: SpaceFilterProps) {
  const { t } = useTranslation();
  const query = useOwnedSpaces();
  const spaces = query.data?.pages.flatMap((page) => page.results).filter(isPublished) ?? [];

  if (spaces.length < 2 && !query.hasNextPage) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5 py-1">
      <Chip
        label={t('owner.filter.allSpaces')}
        isSelected={spaceId === undefined}
        onPress={() => onChange(undefined)}
      />
      {spaces.map(({ id, title }) => (
        <Chip
          key={id}
          label={title}
          isSelected={id === spaceId}
          onPress={() => onChange(id)}
          className="max-w-56"
        />
      ))}
      {query.hasNextPage && (
        <Chip
          label={t('owner.filter.more')}
          icon="ellipsis-horizontal"
          onPress={query.fetchNextPage}
        />
      )}
    </ScrollView>
  );
}
