import {useNavigation} from '@react-navigation/native';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '@/components/blocks/ActionRow/ActionRow';
import {OptionRow} from '@/components/blocks/OptionRow/OptionRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Section} from '@/components/blocks/Section/Section';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {weekStartSchema} from '@/contract/fields';
import {useCategories} from '@/hooks/useCategories';
import {useSettings} from '@/hooks/useSettings';

export const GeneralSection: FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const [{weekStart}, updateSettings] = useSettings('app');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section title={t('settings.general')}>
      <RowGroup>
        <ActionRow
          icon="pricetags-outline"
          title={t('categories.title')}
          value={String(categories.length)}
          onPress={() => navigation.navigate('Categories')}
        />
        <ActionRow
          icon="calendar-outline"
          title={t('settings.weekStart')}
          value={t(`settings.weekdays.${weekStart}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title={t('settings.weekStart')} closeLabel={t('common.cancel')} onClose={() => setIsSheetOpen(false)}>
          {weekStartSchema.options.map((option) => (
            <OptionRow
              key={option}
              title={t(`settings.weekdays.${option}`)}
              isSelected={option === weekStart}
              onSelect={() => {
                updateSettings({weekStart: option});
                setIsSheetOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
};
