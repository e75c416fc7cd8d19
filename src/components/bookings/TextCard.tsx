import { Card, Text } from '@/components/common';

/** A titled paragraph that a user wrote. Renders nothing when `text` is empty. */
export function TextCard({ title, text }: { title: string; text: string }) {
  if (!text) {
    return null;
  }
  return (
    <Card className="gap-1">
      <Text variant="label" color="onSurfaceVariant">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
