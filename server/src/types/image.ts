import type { RefusalData } from '@core/types/errors';

export interface EncodedImage {
  data: Buffer;
  width: number;
  height: number;
}

export interface ImageShape {
  /** The longest side, in pixels. */
  maxEdge: number;
  /** Crop to a square. */
  square?: boolean;
}

/** What the image worker is sent, and what it answers. */
export interface ImageOrder {
  bytes: Buffer;
  shape: ImageShape;
  /** The most memory that the worker may take. */
  megabytes: number;
}

export type ImageOutcome = { image: EncodedImage } | { refusal: RefusalData };
