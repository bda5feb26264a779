import type {Category} from '@/contract/models';
import {useContainer} from './useContainer';
import {useLocalQuery} from './useLocalQuery';

export function useCategories(): Category[] {
  const {categoryService} = useContainer();
  return useLocalQuery(['categories'], () => categoryService.listCategories());
}
