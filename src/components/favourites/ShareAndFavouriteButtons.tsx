import { useTranslation } from 'react-i18next';

import { FavouriteButton } from './FavouriteButton';

import { IconActionButton } from '@/components/common';
import { useSpaceSharing } from '@/hooks/favourites/useSpaceSharing';
import type { Space } from '@/services/spaceService';

type ShareAndFavouriteButtonsProps = { space: Space; variant: 'plain' | 'floating' };

export function ShareAndFavouriteButtons({ space, variant }: ShareAndFavouriteButtonsProps) {
  const { t } = useTranslation();
  const shareSpace = useSpaceSharing(space);

  return (
    <>
      <IconActionButton
        icon="share-outline"
        label={t('favourites.share')}
        variant={variant}
        onPress={shareSpace}
      />
      <FavouriteButton spaceId={space.id} variant={variant} />
    </>
  );
}
