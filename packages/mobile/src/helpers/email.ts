// Formats an e-mail address for display.
const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long `email` wrap before its "@" instead of in the middle of a word. */
export function formatEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
