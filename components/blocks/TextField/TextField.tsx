import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {use, type ComponentRef, type FC, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps, type TextStyle} from 'react-native';
import {InlineError} from '@/components/blocks/InlineError/InlineError';
import {IsInSheetContext} from '@/components/blocks/Sheet/IsInSheetContext';
import {usePalette} from '@/hooks/usePalette';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import {FONT_FAMILIES, FONT_SIZES} from '@/utils/theme/tokens';
import {useStableDefaultValue} from './useStableDefaultValue';

const INPUT_STYLE: TextStyle = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  minHeight: 44,
  paddingHorizontal: 0,
  paddingVertical: 8,
  fontFamily: FONT_FAMILIES.normal,
  fontSize: FONT_SIZES.body,
};

const VARIANT_CLASSES = {
  onCard: 'rounded-field border-field bg-field px-3',
  onScreen: 'min-h-[52px] rounded-card border-card bg-card px-4',
};

// A controlled `value` and `maxLength` both interrupt Japanese IME composition, so the input is uncontrolled.
export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  /** The initial text, and then what `onChangeText` last reported. A change of it does not change the input. */
  text: string;
  variant?: keyof typeof VARIANT_CLASSES;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const TextField: FC<TextFieldProps> = ({
  label,
  variant = 'onCard',
  errorMessage,
  leading,
  trailing,
  className,
  text,
  ...inputProps
}) => {
  const palette = usePalette();
  const defaultValue = useStableDefaultValue(text, palette.text);
  const Input = use(IsInSheetContext) ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <View className={mergeClasses('gap-2', className)}>
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 border',
          VARIANT_CLASSES[variant],
          errorMessage && 'border-error',
        )}
      >
        {leading}
        <Input
          aria-label={label}
          defaultValue={defaultValue}
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.primary}
          style={[INPUT_STYLE, {color: palette.text}]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
    </View>
  );
};
