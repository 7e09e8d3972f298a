import { hash, randomBytes } from 'node:crypto';

/** 96 random bits in 16 characters. */
export const newId = (): string => randomBytes(12).toString('base64url');

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** What is stored in place of a secret. */
export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');
