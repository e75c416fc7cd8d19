import { useTranslation } from 'react-i18next';

import { IconActionButton } from '@/components/common';
import { useFavouriteToggle } from '@/hooks/favourites/useFavourites';

type FavouriteButtonProps = { spaceId: string; variant: 'plain' | 'floating'; size?: number };

export function FavouriteButton({ spaceId, variant, size }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavouriteToggle(spaceId);

  return (
    <IconActionButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      variant={variant}
      size={size}
      color={isFavourite ? 'error' : undefined}
      onPress={toggleFavourite}
    />
  );
}
