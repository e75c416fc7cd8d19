import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ListGroup, ListRow, Sheet } from '@/components/common';
import type { SortOrder } from '@/services/searchService';
import { setSortOrder, useSearchStore } from '@/stores/searchStore';

const SORT_ORDERS: SortOrder[] = ['distance', 'total', 'rating'];

export function SortButton() {
  const { t } = useTranslation();
  const sortOrder = useSearchStore((state) => state.sortOrder);
  const [isOpen, setIsOpen] = useState(false);

  function selectOrder(order: SortOrder) {
    setSortOrder(order);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={t(`search.sort.${sortOrder}`)}
        icon="swap-vertical"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('search.sort.title')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {SORT_ORDERS.map((order) => (
            <ListRow
              key={order}
              title={t(`search.sort.${order}`)}
              isChecked={order === sortOrder}
              onPress={() => selectOrder(order)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
