// The player entity.
export interface Player {
  id: string;
  name: string;
  archived: boolean;
  createdAt: string;
}
