import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/components/blocks/FormTextField/FormTextField';
import {MAX_MEMO_LENGTH} from '@/contract/limits';
import type {RecordFormHandle} from '../useRecordForm';

interface MemoFieldProps {
  control: RecordFormHandle['control'];
}

export const MemoField: FC<MemoFieldProps> = ({control}) => {
  const {t} = useTranslation();

  return (
    <FormTextField
      control={control}
      name="memo"
      label={t('records.memo')}
      placeholder={t('records.memo')}
      className="flex-1"
      maxFontSizeMultiplier={1.5}
      getErrorMessage={() => t('common.tooLong', {maxLength: MAX_MEMO_LENGTH})}
    />
  );
};
