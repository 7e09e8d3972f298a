/** Excel splits on semicolons wherever the device's decimal mark is a comma. */
export const csvSeparator = (): 'comma' | 'semicolon' =>
  (1.5).toLocaleString().includes(',') ? 'semicolon' : 'comma';
