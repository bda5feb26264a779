import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormScrollView} from '@/components/blocks/FormScrollView/FormScrollView';
import {Screen} from '@/components/blocks/Screen/Screen';
import {StackHeader} from '@/components/blocks/StackHeader/StackHeader';
import {useContainer} from '@/hooks/useContainer';
import {useDoubleTapGuard} from '@/hooks/useDoubleTapGuard';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {useUnsavedChangesGuard} from '@/hooks/useUnsavedChangesGuard';
import type {StackScreenProps} from '@/routes/types/paramLists';
import type {RecordInput} from '@/services/RecordService/recordInputSchema';
import {showSuccessToast} from '@/utils/toast';
import {DatePicker} from '../DatePicker/DatePicker';
import {RECORD_FORM_KEYBOARD_OFFSET, RecordForm} from '../RecordForm/RecordForm';
import {useRecordForm} from '../RecordForm/useRecordForm';
import {DeleteRecordButton} from './components/DeleteRecordButton';

export const RecordEditScreen: FC<StackScreenProps<'RecordEdit'>> = ({route}) => {
  const {t} = useTranslation();
  const {recordService} = useContainer();
  const doubleTapGuard = useDoubleTapGuard();
  const [record] = useState(() => recordService.getRecord(route.params.recordId));
  const [date, setDate] = useState(record.date);
  const [performerId, setPerformerId] = useState(record.performerId);
  const [categoryId, setCategoryId] = useState(record.categoryId);
  const form = useRecordForm({count: String(record.count), memo: record.memo ?? ''});

  const hasChanges =
    form.formState.isDirty ||
    date !== record.date ||
    performerId !== record.performerId ||
    categoryId !== record.categoryId;
  const closeScreen = useUnsavedChangesGuard(hasChanges);

  const updateRecord = useLocalMutation(
    (input: RecordInput) => recordService.updateRecord(record.id, input),
    () => {
      showSuccessToast(t('records.updated'));
      closeScreen();
    },
  );

  const submitForm = form.handleSubmit((typedFields) => {
    if (doubleTapGuard.acceptTap()) {
      updateRecord({...typedFields, date, performerId, categoryId});
    }
  });

  return (
    <Screen>
      <StackHeader title={t('records.editTitle')} />
      <FormScrollView keyboardOffset={RECORD_FORM_KEYBOARD_OFFSET}>
        <View className="items-center">
          <DatePicker date={date} onChange={setDate} />
        </View>
        <RecordForm
          form={form}
          performerId={performerId}
          storedPerformerId={record.performerId}
          categoryId={categoryId}
          onPerformerChange={setPerformerId}
          onCategoryChange={setCategoryId}
          onSave={submitForm}
        />
        <DeleteRecordButton record={record} onDeleted={closeScreen} />
      </FormScrollView>
    </Screen>
  );
};
