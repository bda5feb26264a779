import {useTranslation} from 'react-i18next';
import {ALL_CATEGORIES, type CategoryFilter} from '@/types/models/CategoryFilter';
import {useCategories} from './useCategories';

interface NamedFilter {
  filter: CategoryFilter;
  /** `null` when the filter keeps every record. */
  filterName: string | null;
}

/** Names a filter. A filter on a category that has been deleted becomes "all". */
export function useCategoryFilter(filter: CategoryFilter = ALL_CATEGORIES): NamedFilter {
  const {t} = useTranslation();
  const categories = useCategories();

  if (filter.type === 'uncategorized' && categories.length > 0) {
    return {filter, filterName: t('categories.none')};
  }
  const category = filter.type === 'category' && categories.find(({id}) => id === filter.categoryId);
  return category ? {filter, filterName: category.name} : {filter: ALL_CATEGORIES, filterName: null};
}
