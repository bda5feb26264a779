import {SHARE_IMAGE_HEIGHT, SHARE_IMAGE_WIDTH} from '@/utils/shareImageSize';

// Every image is laid out at half its pixel size and then scaled, so the preview and the capture wrap text alike.
export const CANVAS_WIDTH = SHARE_IMAGE_WIDTH / 2;
export const CANVAS_HEIGHT = SHARE_IMAGE_HEIGHT / 2;
export const CANVAS_PADDING = 36;
export const CONTENT_WIDTH = CANVAS_WIDTH - 2 * CANVAS_PADDING;
/** The height between the footer and a header with a two-line title. */
export const BODY_HEIGHT = 488;
export const SECTION_GAP = 16;
