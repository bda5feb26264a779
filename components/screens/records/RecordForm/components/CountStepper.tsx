import type {FC} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, TextInput, View} from 'react-native';
import {InlineError} from '@/components/blocks/InlineError/InlineError';
import {Text} from '@/components/blocks/Text/Text';
import {MAX_PHOTO_COUNT, MIN_PHOTO_COUNT} from '@/contract/limits';
import {clampNumber} from '@/utils/clampNumber';
import {playSelectionHaptic} from '@/utils/haptics';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import {parseCountText} from '../recordFormSchema';
import type {RecordFormHandle} from '../useRecordForm';
import {StepButton} from './StepButton';

interface CountStepperProps {
  control: RecordFormHandle['control'];
}

export const CountStepper: FC<CountStepperProps> = ({control}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'count'});
  const count = parseCountText(field.value) || 0;

  function stepCount(step: -1 | 1): void {
    const nextCount = clampNumber(count + step, MIN_PHOTO_COUNT, MAX_PHOTO_COUNT);
    if (nextCount !== count) {
      field.onChange(String(nextCount));
      playSelectionHaptic();
      AccessibilityInfo.announceForAccessibility(t('common.photoCount', {count: nextCount}));
    }
  }

  return (
    <View className="-mt-1 gap-1">
      <View className="flex-row items-center justify-evenly">
        <StepButton icon="remove" label={t('records.decrease')} onStep={() => stepCount(-1)} />
        <View className="items-center">
          <TextInput
            aria-label={t('records.count')}
            value={field.value}
            onChangeText={field.onChange}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            allowFontScaling={false}
            className={mergeClasses(
              'h-[68px] w-36 p-0 font-extrabold text-count text-text',
              fieldState.invalid && 'text-error',
            )}
            style={{textAlign: 'center', includeFontPadding: false}}
          />
          <Text variant="caption" className="-mt-1.5" aria-hidden>
            {t('common.photoUnit', {count})}
          </Text>
        </View>
        <StepButton icon="add" label={t('records.increase')} onStep={() => stepCount(1)} />
      </View>
      {fieldState.invalid && (
        <InlineError
          className="justify-center"
          message={t('records.invalidCount', {min: MIN_PHOTO_COUNT, max: MAX_PHOTO_COUNT})}
        />
      )}
    </View>
  );
};
