import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, ListGroup, ListRow, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { formatMoney } from '@/utils/numbers';

type Terms = Pick<OwnedSpace, 'address' | 'pricePerHour' | 'pricePerDay'>;

type TermsRowProps = { label: string; terms: Terms; onPress: () => void };

function TermsRow({ label, terms, onPress }: TermsRowProps) {
  const { t } = useTranslation();
  const priceSeparator = useIsLargeText() ? '\n' : ' · ';
  const prices = [t('common.pricePerHour', { price: formatMoney(terms.pricePerHour) })];
  if (terms.pricePerDay !== null) {
    prices.push(t('common.pricePerDay', { price: formatMoney(terms.pricePerDay) }));
  }

  return (
    <TouchableRipple role="button" accessibilityHint={t('owner.terms.change')} onPress={onPress}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label" color="onSurfaceVariant">
            {label}
          </Text>
          <Text variant="subtitle">{prices.join(priceSeparator)}</Text>
          <Text variant="caption">{terms.address}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </View>
    </TouchableRipple>
  );
}

/** The prices and address of a space, beside those of its pending or rejected revision. */
export function SpaceTerms({ space }: { space: OwnedSpace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { revision } = space;
  const mode = space.instantBooking ? 'instant' : 'request';

  function editPrices() {
    navigation.navigate('SpaceEditor', { spaceId: space.id, step: 'prices' });
  }

  return (
    <ListGroup>
      <TermsRow
        label={t(revision ? 'owner.terms.live' : 'owner.terms.title')}
        terms={space}
        onPress={editPrices}
      />
      {revision && (
        <TermsRow
          label={t(`owner.terms.${revision.status}`)}
          terms={revision}
          onPress={editPrices}
        />
      )}
      <ListRow
        icon={space.instantBooking ? 'rocket-outline' : 'hand-left-outline'}
        title={t(`owner.terms.${mode}`)}
        onPress={editPrices}
      />
    </ListGroup>
  );
}
