import { type ReactNode, type Ref, use, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from './FieldError';
import { FocusedFieldContext } from './SheetScrollView';
import { Text } from './Text';

import { useInputAppearance } from '@/hooks/common/useInputAppearance';
import { type TextVariant, useTheme } from '@/theme/theme';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  textVariant?: TextVariant;
  ref?: Ref<TextInput>;
};

export function TextField(props: TextFieldProps) {
  const {
    label,
    hint,
    error,
    leading,
    trailing,
    textVariant,
    className = '',
    ...inputProps
  } = props;
  const { colors } = useTheme();
  const appearance = useInputAppearance(textVariant);
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : validBorderColor;

  return (
    <View ref={containerRef} className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      <View
        className="flex-row items-center gap-2.5 rounded-field border bg-surface px-3.5"
        style={{
          borderColor,
          boxShadow: isFocused || error ? `0 0 0 1px ${borderColor}` : undefined,
        }}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          {...appearance}
          {...inputProps}
          className={`min-w-0 flex-1 py-3.5 ${props.multiline ? 'min-h-24' : 'min-h-[54px]'}`}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(containerRef.current);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
