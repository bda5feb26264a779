import type {Performer} from '@/contract/models';
import type {PerformerInput} from '@/services/PerformerService/performerInputSchema';
import {useContainer} from './useContainer';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useDuplicateConfirmation} from './useDuplicateConfirmation';
import {useLocalMutation} from './useLocalMutation';

export function useCreatePerformer(
  onCreated: (performer: Performer) => void,
): (input: PerformerInput) => Promise<void> {
  const {performerService} = useContainer();
  const doubleTapGuard = useDoubleTapGuard();
  const confirmDuplicate = useDuplicateConfirmation();
  const createPerformer = useLocalMutation(
    (input: PerformerInput) => performerService.createPerformer(input),
    onCreated,
  );

  return async (input) => {
    if (doubleTapGuard.acceptTap() && (await confirmDuplicate(input, null))) {
      createPerformer(input);
    }
  };
}
