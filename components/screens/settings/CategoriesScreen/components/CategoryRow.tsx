import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import type {Category} from '@/contract/models';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useContainer} from '@/hooks/useContainer';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {useLocalQuery} from '@/hooks/useLocalQuery';

interface CategoryRowProps {
  category: Category;
  onRename: () => void;
}

export const CategoryRow: FC<CategoryRowProps> = ({category: {id, name}, onRename}) => {
  const {t} = useTranslation();
  const {categoryService} = useContainer();
  const requestConfirmation = useConfirmation();
  const recordCount = useLocalQuery(['categoryRecordCount', id], () => categoryService.countRecords(id));
  const deleteCategory = useLocalMutation(() => categoryService.deleteCategory(id));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('categories.deleteDialog.title', {name}),
      message:
        recordCount === 0
          ? t('categories.deleteDialog.unused')
          : t('categories.deleteDialog.message', {count: recordCount}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCategory();
    }
  }

  return (
    <View className="justify-center">
      <ListRow
        title={name}
        subtitle={t('common.recordCount', {count: recordCount})}
        leading={<Icon name="pricetag-outline" color="primary" />}
        className="pr-14"
        onPress={onRename}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        color="textMuted"
        label={t('categories.deleteNamed', {name})}
        className="absolute right-1"
        onPress={confirmDeletion}
      />
    </View>
  );
};
