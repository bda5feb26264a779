import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useStackContentStyle} from '@/hooks/useStackContentStyle';

interface FormScrollViewProps extends PropsWithChildren {
  /** The distance kept between the focused field and the keyboard. The default fits an error message. */
  keyboardOffset?: number;
}

export const FormScrollView: FC<FormScrollViewProps> = ({keyboardOffset = 56, children}) => {
  const contentStyle = useStackContentStyle();

  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <View className="gap-4 pt-2">{children}</View>
    </KeyboardAwareScrollView>
  );
};
