import { ListGroup } from '@/components/common';
import { UploadRow } from '@/components/uploads';
import type { UploadItem } from '@/hooks/uploads/useUploads';

export function UploadList({ items }: { items: UploadItem[] }) {
  if (items.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {items.map((item) => (
        <UploadRow key={item.file.key} item={item} />
      ))}
    </ListGroup>
  );
}
