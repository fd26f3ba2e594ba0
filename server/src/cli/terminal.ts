/** Text from a student or a model, without the control characters that could drive a terminal. */
export function printable(text: string): string {
  return text.replace(/\r?\n/g, '; ').replace(/\p{Cc}/gu, ' ');
}
