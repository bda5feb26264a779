import {zodResolver} from '@hookform/resolvers/zod';
import type {FC, PropsWithChildren} from 'react';
import {useForm, type FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {FormTextField} from '@/components/blocks/FormTextField/FormTextField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {MAX_CATEGORY_NAME_LENGTH} from '@/contract/limits';
import type {Category} from '@/contract/models';
import {useContainer} from '@/hooks/useContainer';
import {useDoubleTapGuard} from '@/hooks/useDoubleTapGuard';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import {categoryInputSchema, type CategoryInput} from '@/services/CategoryService/categoryInputSchema';
import {getNameErrorMessage} from '@/utils/i18n/getNameErrorMessage';

interface CategoryNameSheetProps extends PropsWithChildren {
  title: string;
  /** The category to rename, or `null` to create one. */
  category: Category | null;
  autoFocus?: boolean;
  onSaved: (categoryId: string) => void;
  onClose: () => void;
}

/** A sheet with a field that creates or renames a category, above `children`. */
export const CategoryNameSheet: FC<CategoryNameSheetProps> = ({
  title,
  category,
  autoFocus,
  onSaved,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const {categoryService} = useContainer();
  const doubleTapGuard = useDoubleTapGuard();
  const form = useForm({defaultValues: {name: category?.name ?? ''}, resolver: zodResolver(categoryInputSchema)});
  const {isDirty} = form.formState;

  const saveCategory = useLocalMutation((input: CategoryInput) => {
    if (!category) {
      return categoryService.createCategory(input).id;
    }
    categoryService.renameCategory(category.id, input);
    return category.id;
  }, onSaved);

  const submitForm = form.handleSubmit((input) => {
    if (!categoryService.isNameAvailable(input.name, category?.id ?? null)) {
      form.setError('name', {type: 'duplicate'});
    } else if (doubleTapGuard.acceptTap()) {
      saveCategory(input);
    }
  });

  function getErrorMessage(error: FieldError): string {
    return error.type === 'duplicate'
      ? t('categories.duplicate')
      : getNameErrorMessage(error, MAX_CATEGORY_NAME_LENGTH, t);
  }

  return (
    <Sheet title={title} closeLabel={t('common.cancel')} hasUnsavedChanges={isDirty} onClose={onClose}>
      <View className="flex-row items-start gap-2 px-4 pb-2 pt-1">
        <FormTextField
          control={form.control}
          name="name"
          label={t('categories.name')}
          placeholder={t('categories.placeholder')}
          autoFocus={autoFocus}
          className="flex-1"
          getErrorMessage={getErrorMessage}
          submitBehavior="submit"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          label={t(category ? 'common.save' : 'common.add')}
          className="min-h-[46px] rounded-field px-4"
          onPress={submitForm}
        />
      </View>
      {children}
    </Sheet>
  );
};
