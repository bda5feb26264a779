import {StackActions} from '@react-navigation/native';
import {useState, type FC} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/blocks/Card/Card';
import {Section} from '@/components/blocks/Section/Section';
import {ToggleRow} from '@/components/blocks/ToggleRow/ToggleRow';
import {useContainer} from '@/hooks/useContainer';
import {useDoubleTapGuard} from '@/hooks/useDoubleTapGuard';
import {useDuplicateConfirmation} from '@/hooks/useDuplicateConfirmation';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {useUnsavedChangesGuard} from '@/hooks/useUnsavedChangesGuard';
import type {StackScreenProps} from '@/routes/types/paramLists';
import type {PerformerInput} from '@/services/PerformerService/performerInputSchema';
import {PerformerForm} from '../PerformerForm/PerformerForm';
import {usePerformerForm} from '../PerformerForm/usePerformerForm';
import {CombineNotice} from './components/CombineNotice';
import {DeletePerformerButton} from './components/DeletePerformerButton';

export const PerformerEditScreen: FC<StackScreenProps<'PerformerEdit'>> = ({route}) => {
  const {t} = useTranslation();
  const {performerService} = useContainer();
  const doubleTapGuard = useDoubleTapGuard();
  const confirmDuplicate = useDuplicateConfirmation();
  const [performer] = useState(() => performerService.getPerformer(route.params.performerId));
  const form = usePerformerForm(performer);
  const {isDirty} = form.formState;
  const closeScreen = useUnsavedChangesGuard(isDirty);

  const updatePerformer = useLocalMutation(
    (input: PerformerInput) => performerService.updatePerformer(performer.id, input),
    () => closeScreen(),
  );

  const submitForm = form.handleSubmit(async (input) => {
    if (doubleTapGuard.acceptTap() && (await confirmDuplicate(input, performer.id))) {
      updatePerformer(input);
    }
  });

  function archivePerformer(): Promise<void> {
    form.setValue('archived', true, {shouldDirty: true});
    return submitForm();
  }

  return (
    <PerformerForm title={t('performers.editTitle')} control={form.control} onSave={submitForm}>
      <Section footnote={t('performers.archivedHint')}>
        <Card className="py-1.5">
          <Controller
            control={form.control}
            name="archived"
            render={({field}) => (
              <ToggleRow label={t('performers.archived')} value={field.value} onChange={field.onChange} />
            )}
          />
        </Card>
      </Section>
      {!isDirty && (
        <CombineNotice
          performer={performer}
          onCombined={(performerId) => closeScreen(StackActions.popTo('PerformerDetail', {performerId}))}
        />
      )}
      <DeletePerformerButton
        performer={performer}
        onArchive={archivePerformer}
        onDeleted={() => closeScreen(StackActions.popToTop())}
      />
    </PerformerForm>
  );
};
