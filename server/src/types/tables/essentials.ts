export interface EssentialsTables {
  essentials: {
    id: string;
    title: string;
    body: string;
    order: number;
    groupIds: string | null;
    translations: string | null;
  };
}
