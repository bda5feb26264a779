import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Notice} from '@/components/blocks/Notice/Notice';
import type {Performer} from '@/contract/models';
import {useCombineConfirmation} from '@/hooks/useCombineConfirmation';
import {useContainer} from '@/hooks/useContainer';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {useLocalQuery} from '@/hooks/useLocalQuery';

interface CombineNoticeProps {
  performer: Performer;
  onCombined: (survivingId: string) => void;
}

/** Offers to combine `performer` with a possible duplicate, while one exists. */
export const CombineNotice: FC<CombineNoticeProps> = ({performer, onCombined}) => {
  const {t} = useTranslation();
  const {deduplicationService} = useContainer();
  const confirmCombining = useCombineConfirmation();
  const duplicate = useLocalQuery(['duplicatePerformer', performer.id], () =>
    deduplicationService.findDuplicatePerformer(performer.id),
  );
  const combinePerformers = useLocalMutation(
    (duplicateId: string) => deduplicationService.combinePerformers(performer.id, duplicateId),
    onCombined,
  );

  async function offerCombining(other: Performer): Promise<void> {
    if (await confirmCombining(performer, other)) {
      combinePerformers(other.id);
    }
  }

  return (
    duplicate && (
      <Notice icon="people-outline" message={t('performers.combine.notice', {name: duplicate.name})}>
        <Button variant="text" label={t('performers.combine.action')} onPress={() => offerCombining(duplicate)} />
      </Notice>
    )
  );
};
