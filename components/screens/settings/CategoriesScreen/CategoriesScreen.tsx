import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {CardSegment} from '@/components/blocks/CardSegment/CardSegment';
import {CategoryNameSheet} from '@/components/blocks/CategoryNameSheet/CategoryNameSheet';
import {FullEmptyState} from '@/components/blocks/FullEmptyState/FullEmptyState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {StackHeader} from '@/components/blocks/StackHeader/StackHeader';
import {Text} from '@/components/blocks/Text/Text';
import {VirtualList} from '@/components/blocks/VirtualList/VirtualList';
import type {Category} from '@/contract/models';
import {useCategories} from '@/hooks/useCategories';
import {useStackContentStyle} from '@/hooks/useStackContentStyle';
import {CategoryRow} from './components/CategoryRow';

export const CategoriesScreen: FC = () => {
  const {t} = useTranslation();
  const categories = useCategories();
  const contentStyle = useStackContentStyle();
  const [sheet, setSheet] = useState<{category: Category | null} | null>(null);
  const addCategory = (): void => setSheet({category: null});
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen>
      <StackHeader title={t('categories.title')}>
        <Button
          variant="text"
          label={t('common.add')}
          accessibilityLabel={t('categories.createTitle')}
          onPress={addCategory}
        />
      </StackHeader>
      {categories.length === 0 ? (
        <FullEmptyState icon="pricetags" title={t('categories.empty.title')} message={t('categories.empty.message')}>
          <Button label={t('categories.addFirst')} onPress={addCategory} />
        </FullEmptyState>
      ) : (
        <VirtualList
          data={categories}
          keyExtractor={(category) => category.id}
          contentContainerStyle={contentStyle}
          renderItem={({item: category, index}) => (
            <CardSegment isFirst={index === 0} isLast={index === categories.length - 1}>
              <CategoryRow category={category} onRename={() => setSheet({category})} />
            </CardSegment>
          )}
          ListFooterComponent={
            <Text variant="caption" className="px-1 pt-2">
              {t('categories.hint')}
            </Text>
          }
        />
      )}
      {sheet && (
        <CategoryNameSheet
          title={t(sheet.category ? 'categories.renameTitle' : 'categories.createTitle')}
          category={sheet.category}
          autoFocus
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};
