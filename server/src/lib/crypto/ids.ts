import { hash, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN } from '@core/types/limits/common';

/** 96 random bits in 16 characters. */
export const newId = (): string => randomBytes(12).toString('base64url');

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Digits that a person types to sign in. */
export const newCode = (): string =>
  String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');

/** What is stored in place of a secret. */
export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');
