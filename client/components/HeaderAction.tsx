import type { ReactElement } from 'react';
import { colors } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { PillButton } from './PillButton';
import { useLargeText } from './useLargeText';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A link beside a page's title. Under large text only its icon is left, so that the title has room. */
export function HeaderAction(props: Props): ReactElement {
  return useLargeText() ? (
    <IconButton color={colors.deep} {...props} />
  ) : (
    <PillButton tone="link" small {...props} />
  );
}
