export interface VenueTables {
  floors: { id: string; name: string; imageId: string | null; aspectRatio: number | null; order: number };
}
