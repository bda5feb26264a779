import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {joinDetails} from '@/utils/text/joinDetails';
import type {ShareOptions} from '../useShareOptions';

interface OptionsRowProps {
  options: ShareOptions;
  onPress: () => void;
}

export const OptionsRow: FC<OptionsRowProps> = ({options: {theme, topN, showCounts}, onPress}) => {
  const {t} = useTranslation();

  return (
    <ListRow
      title={t('share.options')}
      subtitle={joinDetails([
        t(`share.themes.${theme}`),
        t('share.topN', {topN}),
        t(showCounts ? 'share.countsShown' : 'share.countsHidden'),
      ])}
      leading={<Icon name="color-palette-outline" size={22} color="primary" />}
      trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
      className="rounded-card bg-card"
      onPress={onPress}
    />
  );
};
