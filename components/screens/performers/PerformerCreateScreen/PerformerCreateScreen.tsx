import {StackActions} from '@react-navigation/native';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useContainer} from '@/hooks/useContainer';
import {useCreatePerformer} from '@/hooks/useCreatePerformer';
import {useUnsavedChangesGuard} from '@/hooks/useUnsavedChangesGuard';
import type {StackScreenProps} from '@/routes/types/paramLists';
import {showSuccessToast} from '@/utils/toast';
import {PerformerForm} from '../PerformerForm/PerformerForm';
import {usePerformerForm} from '../PerformerForm/usePerformerForm';

export const PerformerCreateScreen: FC<StackScreenProps<'PerformerCreate'>> = ({route}) => {
  const {t} = useTranslation();
  const {performerService} = useContainer();
  const [defaultInput] = useState(() => performerService.getDefaultInput());
  const form = usePerformerForm(defaultInput);
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);

  const createPerformer = useCreatePerformer((performer) => {
    if (route.params.selectInLog) {
      closeScreen(StackActions.popTo('Tabs', {screen: 'Log', params: {performerId: performer.id}}));
    } else {
      showSuccessToast(t('performers.added', {name: performer.name}));
      closeScreen();
    }
  });

  return (
    <PerformerForm
      title={t('performers.createTitle')}
      control={form.control}
      autoFocus
      onSave={form.handleSubmit(createPerformer)}
    />
  );
};
