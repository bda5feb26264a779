import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {useCategories} from '@/hooks/useCategories';
import {CategorySheet} from './CategorySheet';

interface CategoryPickerProps {
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export const CategoryPicker: FC<CategoryPickerProps> = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const categories = useCategories();
  const selected = categories.find((category) => category.id === selectedId);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('records.selectedCategory', {name: selected?.name ?? t('categories.none')})}
        className="min-h-[46px] max-w-[46%] flex-row items-center gap-1.5 rounded-field bg-field px-3 active:opacity-60"
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="pricetag-outline" size={16} color={selected ? 'text' : 'textMuted'} />
        <Text
          variant={selected ? 'label' : 'body'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className={selected ? 'shrink' : 'shrink text-textMuted'}
        >
          {selected?.name ?? t('records.category')}
        </Text>
        {selected && <Icon name="chevron-down" size={14} color="textMuted" />}
      </Pressable>
      {isSheetOpen && (
        <CategorySheet
          categories={categories}
          selectedId={selectedId}
          onSelect={(categoryId) => {
            onSelect(categoryId);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
