import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Swatch} from '@/components/blocks/Swatch/Swatch';
import {Text} from '@/components/blocks/Text/Text';
import {TextField} from '@/components/blocks/TextField/TextField';
import {ToggleRow} from '@/components/blocks/ToggleRow/ToggleRow';
import {
  MAX_SHARE_TITLE_LENGTH,
  SHARE_THEME_NAMES,
  shareTitleSchema,
  TOP_N_OPTIONS,
} from '@/services/SettingsService/settingsSchema';
import {cleanText} from '@/utils/text/cleanText';
import {SHARE_THEMES} from '@/utils/theme/shareThemes';
import type {ShareOptions} from '../useShareOptions';

/** The height above the bottom margin at the default text size, which the preview leaves free. */
export const OPTIONS_SHEET_HEIGHT = 290;

function isValidTitle(text: string): boolean {
  return shareTitleSchema.safeParse(cleanText(text)).success;
}

interface OptionsSheetProps {
  options: ShareOptions;
  defaultTitle: string;
  onChange: (changes: Partial<ShareOptions>) => void;
  onClose: () => void;
}

export const OptionsSheet: FC<OptionsSheetProps> = ({options, defaultTitle, onChange, onClose}) => {
  const {t} = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [initialTitle] = useState(options.title);
  const [typedTitle, setTypedTitle] = useState(initialTitle);
  const isTitleTooLong = !isValidTitle(typedTitle);

  function changeTitle(text: string): void {
    setTypedTitle(text);
    if (isValidTitle(text)) {
      onChange({title: cleanText(text)});
    }
  }

  function closeSheet(): void {
    if (isTitleTooLong) {
      onChange({title: initialTitle});
    }
    onClose();
  }

  return (
    <Sheet
      title={t('share.options')}
      closeLabel={t('common.done')}
      backdropOpacity={0}
      hasUnsavedChanges={isTitleTooLong}
      onClose={closeSheet}
    >
      <View className="gap-2.5 px-4 pt-1">
        <TextField
          label={t('share.titleLabel')}
          leading={
            <Text variant="overline" aria-hidden>
              {t('share.titleLabel')}
            </Text>
          }
          placeholder={defaultTitle}
          text={typedTitle}
          errorMessage={isTitleTooLong ? t('common.tooLong', {maxLength: MAX_SHARE_TITLE_LENGTH}) : undefined}
          onChangeText={changeTitle}
        />
        {/* Above the keyboard, the whole sheet would cover the preview. */}
        {!isKeyboardVisible && (
          <>
            <View role="radiogroup" aria-label={t('share.theme')} className="flex-row justify-between">
              {SHARE_THEME_NAMES.map((theme) => (
                <Swatch
                  key={theme}
                  color={SHARE_THEMES[theme].swatch}
                  label={t(`share.themes.${theme}`)}
                  isSelected={theme === options.theme}
                  onSelect={() => onChange({theme})}
                />
              ))}
            </View>
            <SegmentedControl
              label={t('share.topNLabel')}
              options={TOP_N_OPTIONS}
              value={options.topN}
              getOptionLabel={(topN) => t('share.topN', {topN})}
              onChange={(topN) => onChange({topN})}
            />
            <ToggleRow
              label={t('share.showCounts')}
              value={options.showCounts}
              onChange={(showCounts) => onChange({showCounts})}
            />
          </>
        )}
      </View>
    </Sheet>
  );
};
