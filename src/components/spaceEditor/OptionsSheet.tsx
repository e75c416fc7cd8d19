import { type IconName, ListGroup, ListRow, Sheet } from '@/components/common';

type Option = { title: string; icon: IconName; isAvailable: boolean; onSelect: () => void };

type OptionsSheetProps = { title: string; options: Option[]; onClose: () => void };

/** A menu that is open while mounted and closes after a choice. */
export function OptionsSheet({ title, options, onClose }: OptionsSheetProps) {
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ListGroup>
        {options
          .filter(({ isAvailable }) => isAvailable)
          .map((option) => (
            <ListRow
              key={option.title}
              title={option.title}
              icon={option.icon}
              trailing={null}
              onPress={() => {
                option.onSelect();
                onClose();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
