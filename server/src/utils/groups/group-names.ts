import { foldText } from '@core/utils/text/fold-text';

/** Two names with the same key are the same group. */
export const groupKey = (name: string): string => foldText(name).trim().replace(/\s+/g, ' ');
