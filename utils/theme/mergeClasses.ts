import {extendTailwindMerge} from 'tailwind-merge';
import {FONT_SIZES, RADII} from './tokens';

/** Joins class names. Of two classes that set the same property, the later one stays. */
export const mergeClasses = extendTailwindMerge({
  extend: {
    theme: {borderRadius: Object.keys(RADII)},
    classGroups: {'font-size': [{text: Object.keys(FONT_SIZES)}]},
  },
});
