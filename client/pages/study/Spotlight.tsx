import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { moveFocus } from '../../services/focus';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Takes the focus when it appears, and is read out as one piece. It is no control, so it shows no focus ring. */
export function Spotlight({ children, style, testID }: Props): ReactElement {
  return (
    <View ref={moveFocus} accessible tabIndex={-1} testID={testID} style={[styles.spotlight, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spotlight: { outlineStyle: 'solid', outlineWidth: 0 } });
