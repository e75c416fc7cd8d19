import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, ListRow, Text } from '@/components/common';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { formatMoney } from '@/utils/numbers';

type Terms = Pick<OwnedSpace, 'address' | 'pricePerHour' | 'pricePerDay'>;

function TermsRow({ label, terms }: { label: string; terms: Terms }) {
  const { t } = useTranslation();
  const prices = [t('common.pricePerHour', { price: formatMoney(terms.pricePerHour) })];
  if (terms.pricePerDay !== null) {
    prices.push(t('common.pricePerDay', { price: formatMoney(terms.pricePerDay) }));
  }

  return (
    <View className="gap-0.5 px-4 py-3">
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="subtitle">{prices.join(' · ')}</Text>
      <Text variant="caption">{terms.address}</Text>
    </View>
  );
}

/** The prices and address of a space, beside those of its pending or rejected revision. */
export function SpaceTerms({ space }: { space: OwnedSpace }) {
  const { t } = useTranslation();
  const { revision } = space;
  const mode = space.instantBooking ? 'instant' : 'request';

  return (
    <ListGroup>
      <TermsRow label={t(revision ? 'owner.terms.live' : 'owner.terms.title')} terms={space} />
      {revision && <TermsRow label={t(`owner.terms.${revision.status}`)} terms={revision} />}
      <ListRow
        icon={space.instantBooking ? 'rocket-outline' : 'hand-left-outline'}
        title={t(`owner.terms.${mode}`)}
      />
    </ListGroup>
  );
}
