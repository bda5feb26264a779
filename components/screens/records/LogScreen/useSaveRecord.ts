import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useContainer} from '@/hooks/useContainer';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {useSettings} from '@/hooks/useSettings';
import type {RecordInput} from '@/services/RecordService/recordInputSchema';
import {playSuccessHaptic} from '@/utils/haptics';
import {showSuccessToast} from '@/utils/toast';

/** On a shorter screen, Undo would appear on top of Save. */
const MIN_HEIGHT_FOR_BOTTOM_TOAST = 660;

/** Creates a record, remembers its performer, and confirms with a haptic and a toast that offers Undo. */
export function useSaveRecord(onSaved: () => void): (input: RecordInput) => void {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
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
        position: height < MIN_HEIGHT_FOR_BOTTOM_TOAST ? 'top' : 'bottom',
      });
      if (record.performerId !== lastPerformerId) {
        updateSettings({lastPerformerId: record.performerId});
      }
    },
  );
}
