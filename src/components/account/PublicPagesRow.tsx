import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Sheet } from '@/components/common';
import { useOpenPublicPage } from '@/hooks/account/useOpenPublicPage';

const PAGES = ['terms', 'privacy', 'delete-account'] as const;

export function PublicPagesRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const openPage = useOpenPublicPage();
  const title = t('account.pages.title');

  return (
    <>
      <ListRow icon="document-text-outline" title={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {PAGES.map((page) => (
            <ListRow
              key={page}
              title={t(`account.pages.${page}`)}
              trailing={<Icon name="open-outline" size={18} color="outline" />}
              onPress={() => openPage(page)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
