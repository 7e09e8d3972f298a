/** Each run of white space as one space. Lone spaces are most of the runs, and are not matched. */
export const singleSpaced = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ');
