import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {CategoryPicker} from './components/CategoryPicker';
import {CountStepper} from './components/CountStepper';
import {MemoField} from './components/MemoField';
import {PerformerPicker} from './components/PerformerPicker';
import type {RecordFormHandle} from './useRecordForm';

/** The distance from the count field to the bottom of Save, which the keyboard must not cover. */
export const RECORD_FORM_KEYBOARD_OFFSET = 164;

interface RecordFormProps {
  form: RecordFormHandle;
  performerId: string;
  /** The performer of the record that is being edited, who is offered even when archived. */
  storedPerformerId?: string;
  categoryId: string | null;
  onPerformerChange: (performerId: string) => void;
  onCategoryChange: (categoryId: string | null) => void;
  onSave: () => void;
  onAddPerformer?: () => void;
  /** A new value remounts the uncontrolled memo input, which then shows the form's value. */
  memoKey?: number;
}

export const RecordForm: FC<RecordFormProps> = ({
  form,
  performerId,
  storedPerformerId,
  categoryId,
  onPerformerChange,
  onCategoryChange,
  onSave,
  onAddPerformer,
  memoKey,
}) => {
  const {t} = useTranslation();

  return (
    <Card className="gap-3 pt-[13px]">
      <PerformerPicker
        selectedId={performerId}
        storedId={storedPerformerId}
        onSelect={onPerformerChange}
        onAdd={onAddPerformer}
      />
      <CountStepper control={form.control} />
      <View className="flex-row items-start gap-2">
        <CategoryPicker selectedId={categoryId} onSelect={onCategoryChange} />
        <MemoField key={memoKey} control={form.control} />
      </View>
      <Button label={t('common.save')} onPress={onSave} />
    </Card>
  );
};
