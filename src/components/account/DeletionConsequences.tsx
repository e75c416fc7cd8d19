import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/common';

const CONSEQUENCES = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'spaces', icon: 'key-outline' },
  { name: 'messages', icon: 'chatbubbles-outline' },
  { name: 'bookings', icon: 'ticket-outline' },
] as const;

export function DeletionConsequences() {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {CONSEQUENCES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`account.deletion.consequences.${name}.title`)}
          subtitle={t(`account.deletion.consequences.${name}.message`)}
        />
      ))}
    </ListGroup>
  );
}
