// The league entity.
export interface League {
  id: string;
  name: string;
  createdAt: string;
  /** The current members. An archived player is not one. */
  playerIds: string[];
}
