import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/blocks/Card/Card';
import {Section} from '@/components/blocks/Section/Section';
import {Swatch} from '@/components/blocks/Swatch/Swatch';
import {useContentWidth} from '@/hooks/useContentWidth';
import {PERFORMER_COLORS} from '@/utils/theme/performerColors';

// Seven 44-point touch targets and the card's padding.
const MIN_WIDTH_FOR_SEVEN_COLUMNS = 7 * 44 + 16;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export const ColorPicker: FC<ColorPickerProps> = ({value, onChange}) => {
  const {t} = useTranslation();
  const hasSevenColumns = useContentWidth() >= MIN_WIDTH_FOR_SEVEN_COLUMNS;
  const selected = PERFORMER_COLORS.find((color) => color.hex === value);
  const title = t('performers.color', {name: selected ? t(`performers.colors.${selected.name}`) : value});

  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title} className="flex-row flex-wrap px-2 py-3">
        {PERFORMER_COLORS.map(({name, hex}) => (
          <Swatch
            key={name}
            color={hex}
            label={t(`performers.colors.${name}`)}
            isSelected={hex === value}
            className={hasSevenColumns ? 'w-[14.28%]' : 'w-[19.99%]'}
            onSelect={() => onChange(hex)}
          />
        ))}
      </Card>
    </Section>
  );
};
