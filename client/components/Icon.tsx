import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ICONS from '../assets/icons.json';
import { colors } from '../theme';

/** To use another icon, copy its line from the library's glyph map into icons.json. */
export type IconName = keyof typeof ICONS;

/** An asset's number on a phone, and its address in a browser. */
const FONT:
  | number
  | string = require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
/** The web build cuts the font down to these icons, so a browser must not reuse its copy when they change. */
const VERSION = Object.values(ICONS).reduce((sum, code) => sum + code);

const MaterialCommunityIcons = createIconSet(
  ICONS,
  'material-community',
  typeof FONT === 'string' ? `${FONT}${FONT.includes('?') ? '&' : '?'}v=${VERSION}` : FONT,
);

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. Its box keeps the layout still while the font loads. */
export function Icon({ name, size = 24, color = colors.ink }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
}
