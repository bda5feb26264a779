import {useTranslation} from 'react-i18next';
import type {PerformerInput} from '@/services/PerformerService/performerInputSchema';
import {useConfirmation} from './useConfirmation';
import {useContainer} from './useContainer';

/**
 * Resolves to whether `input` may be saved, and asks first when that gives two performers the same name and group.
 * `performerId` is the performer that is being edited, or `null` for a new one.
 */
export function useDuplicateConfirmation(): (input: PerformerInput, performerId: string | null) => Promise<boolean> {
  const {t} = useTranslation();
  const {performerService} = useContainer();
  const requestConfirmation = useConfirmation();

  return async (input, performerId) => {
    const duplicates = performerService.findByNameAndGroup(input);
    const isUnchanged = duplicates.some((duplicate) => duplicate.id === performerId);
    if (!duplicates[0] || isUnchanged) {
      return true;
    }
    return requestConfirmation({
      title: t('performers.duplicate.title', {name: duplicates[0].name}),
      message: t(duplicates[0].archived ? 'performers.duplicate.archivedMessage' : 'performers.duplicate.message'),
      confirmLabel: t('performers.duplicate.confirm'),
    });
  };
}
