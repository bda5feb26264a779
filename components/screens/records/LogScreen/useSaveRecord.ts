import {useTranslation} from 'react-i18next';
import {useContainer} from '@/hooks/useContainer';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {useSettings} from '@/hooks/useSettings';
import type {RecordInput} from '@/services/RecordService/recordInputSchema';
import {playSuccessHaptic} from '@/utils/haptics';
import {showSuccessToast} from '@/utils/toast';

/** Creates a record, remembers its performer, and confirms with a haptic and a toast that offers Undo. */
export function useSaveRecord(onSaved: () => void): (input: RecordInput) => void {
  const {t} = useTranslation();
  const {recordService, performerService} = useContainer();
  const [{lastPerformerId}, updateSettings] = useSettings('app');
  const deleteRecord = useLocalMutation(
    (recordId: string) => recordService.deleteRecord(recordId),
    () => showSuccessToast(t('records.deleted')),
  );

  return useLocalMutation(
    (input: RecordInput) => recordService.createRecord(input),
    (record) => {
      onSaved();
      playSuccessHaptic();
      const {name} = performerService.getPerformer(record.performerId);
      showSuccessToast(t('records.saved', {photoCount: record.count, name}), {
        action: {label: t('records.undo'), onPress: () => deleteRecord(record.id)},
      });
      if (record.performerId !== lastPerformerId) {
        updateSettings({lastPerformerId: record.performerId});
      }
    },
  );
}
