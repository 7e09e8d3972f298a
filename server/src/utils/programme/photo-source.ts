/** The `photoSource` of a speaker whose photo an organiser uploaded or removed. Any other is a digest of an address. */
export const BY_HAND = 'hand';

interface Photo {
  photoId?: string | null;
  photoSource?: string | null;
}

/** Whether to fetch the portrait with this digest. A photo with no source was uploaded before sources were kept. */
export const wantsPortrait = ({ photoId, photoSource }: Photo, digest: string): boolean =>
  photoSource ? photoSource !== BY_HAND && photoSource !== digest : !photoId;
