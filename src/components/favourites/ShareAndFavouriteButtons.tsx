import { useTranslation } from 'react-i18next';

import { IconActionButton } from '@/components/common';
import { useFavouriteToggle } from '@/hooks/favourites/useFavourites';
import { useSpaceSharing } from '@/hooks/favourites/useSpaceSharing';
import type { Space } from '@/services/spaceService';

type ShareAndFavouriteButtonsProps = { space: Space; variant: 'plain' | 'floating' };

export function ShareAndFavouriteButtons({ space, variant }: ShareAndFavouriteButtonsProps) {
  const { t } = useTranslation();
  const shareSpace = useSpaceSharing(space);
  const { isFavourite, toggleFavourite } = useFavouriteToggle(space.id);

  return (
    <>
      <IconActionButton
        icon="share-outline"
        label={t('favourites.share')}
        variant={variant}
        onPress={shareSpace}
      />
      <IconActionButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
        variant={variant}
        color={isFavourite ? 'error' : undefined}
        onPress={toggleFavourite}
      />
    </>
  );
}
