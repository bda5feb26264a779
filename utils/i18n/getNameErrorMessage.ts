import type {TFunction} from 'i18next';
import type {FieldError} from 'react-hook-form';

export function getNameErrorMessage(error: FieldError, maxLength: number, t: TFunction): string {
  return error.type === 'too_small' ? t('common.nameRequired') : t('common.tooLong', {maxLength});
}
