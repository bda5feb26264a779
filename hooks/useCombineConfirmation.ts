import {useTranslation} from 'react-i18next';
import type {Performer} from '@/contract/models';
import {useConfirmation} from './useConfirmation';

/** Asks whether two performers with the same name are one person. */
export function useCombineConfirmation(): (first: Performer, second: Performer) => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();

  return (first, second) => {
    const group = first.group ?? second.group;
    return requestConfirmation({
      title: t('performers.combine.title', {name: first.name}),
      message: t('performers.combine.message', {
        name: group === null ? first.name : t('performers.nameWithGroup', {name: first.name, group}),
      }),
      confirmLabel: t('performers.combine.confirm'),
      cancelLabel: t('performers.combine.cancel'),
    });
  };
}
