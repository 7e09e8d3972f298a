export interface ImagesTables {
  images: { id: string; data: Buffer; width: number; height: number };
}
