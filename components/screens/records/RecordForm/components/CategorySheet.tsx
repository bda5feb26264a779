import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {CategoryNameSheet} from '@/components/blocks/CategoryNameSheet/CategoryNameSheet';
import {OptionRow} from '@/components/blocks/OptionRow/OptionRow';
import type {Category} from '@/contract/models';

interface CategorySheetProps {
  categories: Category[];
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
  onClose: () => void;
}

export const CategorySheet: FC<CategorySheetProps> = ({categories, selectedId, onSelect, onClose}) => {
  const {t} = useTranslation();

  return (
    <CategoryNameSheet title={t('records.category')} category={null} onSaved={onSelect} onClose={onClose}>
      <OptionRow title={t('categories.none')} isSelected={selectedId === null} onSelect={() => onSelect(null)} />
      {categories.map((category) => (
        <OptionRow
          key={category.id}
          title={category.name}
          isSelected={category.id === selectedId}
          onSelect={() => onSelect(category.id)}
        />
      ))}
    </CategoryNameSheet>
  );
};
