import type { Interval } from '@core/types/interval';
import type { Session } from './agenda';

/** Minutes from the top of the grid. Sessions that overlap in a room share its width as subcolumns. */
export interface GridBlock {
  session: Session;
  top: number;
  length: number;
  subcolumn: number;
  subcolumns: number;
}

export interface GridColumn {
  roomId: string | null;
  /** In rem. */
  width: number;
  /** By start. */
  blocks: GridBlock[];
}

/** One day, with a column for each room that is in use. */
export interface DayGrid {
  span: Interval;
  /** As `HH:mm`. */
  hours: string[];
  /** The minutes of its shortest block. */
  shortest: number;
  columns: GridColumn[];
}

/** A block that is being dragged, or moved with the keys. `from` and `to` are places among the columns. */
export interface GridMove {
  block: GridBlock;
  from: number;
  to: number;
  minutes: number;
}
