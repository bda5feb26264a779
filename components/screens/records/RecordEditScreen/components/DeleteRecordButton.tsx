import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import type {PhotoRecord} from '@/contract/models';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useContainer} from '@/hooks/useContainer';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {showSuccessToast} from '@/utils/toast';

interface DeleteRecordButtonProps {
  record: PhotoRecord;
  onDeleted: () => void;
}

export const DeleteRecordButton: FC<DeleteRecordButtonProps> = ({record, onDeleted}) => {
  const {t} = useTranslation();
  const {recordService, performerService} = useContainer();
  const formatDate = useDateFormatter();
  const requestConfirmation = useConfirmation();
  const deleteRecord = useLocalMutation(
    () => recordService.deleteRecord(record.id),
    () => {
      showSuccessToast(t('records.deleted'));
      onDeleted();
    },
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('records.deleteDialog.title'),
      message: t('records.deleteDialog.message', {
        photos: t('common.photoCount', {count: record.count}),
        name: performerService.getPerformer(record.performerId).name,
        date: formatDate(record.date, 'yearMonthDay'),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRecord();
    }
  }

  return <Button variant="destructive" label={t('records.delete')} onPress={confirmDeletion} />;
};
