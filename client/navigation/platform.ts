import { Platform } from 'react-native';

const inBrowser = Platform.OS === 'web';

/** A browser detaches a covered page with `display: none`, under which a list loses its place and draws every row that it has. */
export const STACK_OPTIONS = inBrowser ? { detachPreviousScreen: false } : {};

/** In a browser it comes before the page, though it is drawn below: Tab would otherwise reach it only after every row of a list. */
export const TAB_BAR_POSITION = inBrowser ? 'top' : 'bottom';
