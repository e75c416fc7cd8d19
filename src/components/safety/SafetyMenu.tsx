import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

import { IconActionButton, ListGroup, ListRow, Sheet } from '@/components/common';
import type { Schemas } from '@/services/apiTypes';

type SafetyMenuProps = {
  targetType: 'review' | 'thread';
  targetId: string;
  /** The review's author or the thread's other member. */
  user: Schemas['PublicUser'];
  isBlocked?: boolean;
};

/** The overflow menu that reports a review or a thread, and blocks the user behind it. */
export function SafetyMenu({ user, isBlocked, ...target }: SafetyMenuProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const title = t(`safety.menus.${target.targetType}`);
  const isDeleted = user.name === '';

  return (
    <>
      <IconActionButton
        icon="ellipsis-horizontal"
        label={title}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title={title} onClose={closeSheet}>
        <ListGroup>
          <ListRow
            icon="flag-outline"
            title={t(`safety.report.titles.${target.targetType}`)}
            onPress={() => setOpenSheet('report')}
          />
          {!isBlocked && !isDeleted && (
            <ListRow
              icon="ban-outline"
              color="error"
              title={t('safety.block.open')}
              onPress={() => setOpenSheet('block')}
            />
          )}
        </ListGroup>
      </Sheet>
      <ReportSheet target={openSheet === 'report' ? target : null} onClose={closeSheet} />
      {openSheet === 'block' && <BlockSheet user={user} onClose={closeSheet} />}
    </>
  );
}
