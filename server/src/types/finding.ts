/** One line of `conference doctor`. Anything but `ok` says what to mend. */
export interface Finding {
  verdict: 'ok' | 'warn' | 'fail';
  text: string;
}
