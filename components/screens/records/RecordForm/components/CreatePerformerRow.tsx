import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '@/components/blocks/ActionRow/ActionRow';
import {InlineError} from '@/components/blocks/InlineError/InlineError';
import {performerNameSchema} from '@/contract/fields';
import {MAX_PERFORMER_NAME_LENGTH} from '@/contract/limits';
import {useContainer} from '@/hooks/useContainer';
import {useCreatePerformer} from '@/hooks/useCreatePerformer';

interface CreatePerformerRowProps {
  name: string;
  onCreated: (performerId: string) => void;
}

export const CreatePerformerRow: FC<CreatePerformerRowProps> = ({name, onCreated}) => {
  const {t} = useTranslation();
  const {performerService} = useContainer();
  const createPerformer = useCreatePerformer((performer) => onCreated(performer.id));

  if (!performerNameSchema.safeParse(name).success) {
    return <InlineError className="p-4" message={t('common.tooLong', {maxLength: MAX_PERFORMER_NAME_LENGTH})} />;
  }
  return (
    <ActionRow
      icon="add-circle"
      title={t('records.addNamed', {name})}
      titleClassName="text-primary"
      onPress={() => createPerformer({...performerService.getDefaultInput(), name})}
    />
  );
};
