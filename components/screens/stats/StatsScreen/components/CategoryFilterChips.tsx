import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {useCategories} from '@/hooks/useCategories';
import {ALL_CATEGORIES, type CategoryFilter} from '@/types/models/CategoryFilter';

interface CategoryFilterChipsProps {
  filter: CategoryFilter;
  onChange: (filter: CategoryFilter) => void;
}

export const CategoryFilterChips: FC<CategoryFilterChipsProps> = ({filter, onChange}) => {
  const {t} = useTranslation();
  const categories = useCategories();

  if (categories.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 mb-2"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip
        label={t('stats.allCategories')}
        isSelected={filter.type === 'all'}
        onPress={() => onChange(ALL_CATEGORIES)}
      />
      {categories.map(({id, name}) => (
        <Chip
          key={id}
          label={name}
          isSelected={filter.type === 'category' && filter.categoryId === id}
          className="max-w-[200px]"
          onPress={() => onChange({type: 'category', categoryId: id})}
        />
      ))}
      <Chip
        label={t('categories.none')}
        isSelected={filter.type === 'uncategorized'}
        onPress={() => onChange({type: 'uncategorized'})}
      />
    </ScrollView>
  );
};
