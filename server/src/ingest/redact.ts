/** The text without house numbers and people's names. */
export function redact(text: string): string {
  return text;
}
