import type {FC} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import {mergeClasses} from '@/utils/theme/mergeClasses';

// The display sizes scale less than the body sizes, as the system's own text styles do.
const VARIANTS = {
  total: {className: 'font-extrabold text-total leading-[56px]', maxScale: 1.25},
  title: {className: 'font-extrabold text-title leading-[38px]', maxScale: 1.25},
  heading: {className: 'font-extrabold text-heading leading-[26px]', maxScale: 1.5},
  label: {className: 'font-semibold text-body leading-[22px]', maxScale: 2},
  body: {className: 'font-normal text-body leading-[22px]', maxScale: 2},
  overline: {className: 'font-semibold text-caption leading-[18px] text-textMuted', maxScale: 2},
  caption: {className: 'font-normal text-caption leading-[18px] text-textMuted', maxScale: 2},
  chart: {className: 'font-normal text-chart leading-[14px] text-textMuted', maxScale: 1},
};

const TABULAR_STYLE: TextStyle = {fontVariant: ['tabular-nums']};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  isTabular?: boolean;
}

export const Text: FC<TextProps> = ({variant = 'body', isTabular = false, className, style, ...textProps}) => (
  <NativeText
    className={mergeClasses('text-text', VARIANTS[variant].className, className)}
    maxFontSizeMultiplier={VARIANTS[variant].maxScale}
    style={isTabular ? [TABULAR_STYLE, style] : style}
    {...textProps}
  />
);
