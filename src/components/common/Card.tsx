import { View, type ViewProps } from 'react-native';

const PADDING_CLASSES = { regular: 'p-4', compact: 'p-3', none: '' };

type CardProps = ViewProps & { padding?: keyof typeof PADDING_CLASSES };

export function Card({ padding = 'regular', className = '', ...props }: CardProps) {
  return (
    <View
      className={`rounded-card border border-outlineVariant bg-surface ${PADDING_CLASSES[padding]} ${className}`}
      {...props}
    />
  );
}
