import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type FC} from 'react';
import {Keyboard} from 'react-native';
import type {LocalDate} from '@/contract/fields';
import {useCategories} from '@/hooks/useCategories';
import {useDoubleTapGuard} from '@/hooks/useDoubleTapGuard';
import {RecordForm} from '../../RecordForm/RecordForm';
import {useRecordForm} from '../../RecordForm/useRecordForm';
import {useSaveRecord} from '../useSaveRecord';

interface LogFormProps {
  date: LocalDate;
  performerId: string;
  onPerformerChange: (performerId: string) => void;
}

export const LogForm: FC<LogFormProps> = ({date, performerId, onPerformerChange}) => {
  const navigation = useNavigation();
  const doubleTapGuard = useDoubleTapGuard();
  const form = useRecordForm({count: '1', memo: ''});
  const {isDirty} = form.formState;
  const [saveCount, setSaveCount] = useState(0);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  const categoryId = useCategories().find((category) => category.id === selectedCategoryId)?.id ?? null;

  const saveRecord = useSaveRecord(() => {
    Keyboard.dismiss();
    form.reset();
    setSaveCount((count) => count + 1);
  });

  // A tap on Save after a new performer or count is a new record, however soon it follows the previous one.
  useEffect(() => doubleTapGuard.clearLastTap(), [doubleTapGuard, performerId]);
  useEffect(() => {
    if (isDirty) {
      doubleTapGuard.clearLastTap();
    }
  }, [doubleTapGuard, isDirty]);

  const submitForm = form.handleSubmit((typedFields) => {
    if (doubleTapGuard.acceptTap()) {
      saveRecord({...typedFields, date, performerId, categoryId});
    }
  });

  return (
    <RecordForm
      form={form}
      performerId={performerId}
      categoryId={categoryId}
      memoKey={saveCount}
      onPerformerChange={onPerformerChange}
      onCategoryChange={setSelectedCategoryId}
      onAddPerformer={() => navigation.navigate('PerformerCreate', {selectInLog: true})}
      onSave={submitForm}
    />
  );
};
