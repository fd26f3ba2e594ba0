import { colors } from '../../../theme';

/** How a line of the student's own is shown, in "Check my work" and "Try it myself". */
export const MARKS = {
  right: { icon: 'check-bold', label: 'Correct', color: colors.green, fill: colors.greenFill },
  slip: { icon: 'close-thick', label: 'A slip', color: colors.redText, fill: colors.redFill },
  unsure: { icon: 'help', label: 'Not checked', color: colors.ink, fill: colors.highlight },
} as const;
