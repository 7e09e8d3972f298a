import { email } from '@core/types/fields';

/** The addresses in pasted text, such as a spreadsheet's column or a mail's recipients. Words without an @ are names. */
export function pastedAddresses(text: string): { valid: string[]; invalid: string[] } {
  const words = [...new Set(text.split(/[\s,;<>"()]+/).filter((word) => word.includes('@')))];
  const read = words.map((word) => email.safeParse(word.replace(/^mailto:/i, '')).data);
  return {
    valid: [...new Set(read.filter((address) => address !== undefined))],
    invalid: words.filter((_word, index) => !read[index]),
  };
}
