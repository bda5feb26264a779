import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Section} from '@/components/blocks/Section/Section';
import type {Performer} from '@/contract/models';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useContainer} from '@/hooks/useContainer';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import {showSuccessToast} from '@/utils/toast';

interface DeletePerformerButtonProps {
  performer: Performer;
  onArchive: () => void;
  onDeleted: () => void;
}

/** Deletes a performer without records, and offers Archive for one with records. */
export const DeletePerformerButton: FC<DeletePerformerButtonProps> = ({performer, onArchive, onDeleted}) => {
  const {t} = useTranslation();
  const {performerService} = useContainer();
  const requestConfirmation = useConfirmation();
  const {id, name} = performer;
  const hasRecords = useLocalQuery(['hasRecords', id], () => performerService.hasRecords(id));
  const isUnavailable = hasRecords && performer.archived;

  const deletePerformer = useLocalMutation(
    () => performerService.deletePerformer(id),
    () => {
      showSuccessToast(t('performers.deleted', {name}));
      onDeleted();
    },
  );

  async function offerArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('performers.archiveDialog.title', {name}),
      message: t('performers.archiveDialog.message'),
      confirmLabel: t('performers.archiveDialog.confirm'),
    });
    if (isConfirmed) {
      onArchive();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('performers.deleteDialog.title', {name}),
      message: t('performers.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePerformer();
    }
  }

  return (
    <Section footnote={isUnavailable ? t('performers.cannotDelete') : undefined}>
      <Button
        variant="destructive"
        label={t('performers.delete')}
        isDisabled={isUnavailable}
        onPress={hasRecords ? offerArchive : confirmDeletion}
      />
    </Section>
  );
};
