export interface EssentialsTables {
  essentials: { id: string; title: string; body: string; order: number; translations: string | null };
}
