import {use, type FC, type PropsWithChildren} from 'react';
import {Text, type TextStyle} from 'react-native';
import {FONT_FAMILIES} from '@/utils/theme/tokens';
import {ShareThemeContext} from '../ShareImageContent';

const LINE_HEIGHT_RATIO = 1.22;

interface ImageTextProps extends PropsWithChildren {
  size: number;
  weight?: keyof typeof FONT_FAMILIES;
  color?: string;
  style?: TextStyle;
}

/** Text on a share image. It ignores the system font scale and the color scheme. */
export const ImageText: FC<ImageTextProps> = ({size, weight = 'semibold', color, style, children}) => {
  const theme = use(ShareThemeContext);
  const fontStyle = {fontFamily: FONT_FAMILIES[weight], fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO};

  return (
    <Text allowFontScaling={false} style={[fontStyle, {color: color ?? theme.text}, style]}>
      {children}
    </Text>
  );
};
