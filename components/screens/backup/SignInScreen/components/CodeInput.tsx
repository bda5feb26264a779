import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {SIGN_IN_CODE_LENGTH} from '@/contract/limits';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import {extractCodeDigits} from '../extractCodeDigits';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

/** One input behind six boxes, so that paste and one-time-code autofill deliver the whole code. */
export const CodeInput: FC<CodeInputProps> = ({code, onChange}) => {
  const {t} = useTranslation();

  return (
    <View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={code}
        onChangeText={(text) => onChange(extractCodeDigits(text))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        selectionColor="transparent"
        className="h-[60px] text-body"
      />
      <View aria-hidden className="absolute inset-0 flex-row gap-2 bg-background" style={{pointerEvents: 'none'}}>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              'flex-1 items-center justify-center rounded-field border-2 border-border bg-card',
              index === code.length && 'border-primary',
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
};
