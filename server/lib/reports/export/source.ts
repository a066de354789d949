import type { NameOf } from "../names";

export const BATCH_ROWS = 2000;

/** A table's CSV, fixed at one moment. It holds no database connection while it waits for its reader. */
export interface CsvSource {
  rowCount: number;
  heading: string;
  chunks: AsyncIterator<Uint8Array, void> | Iterator<Uint8Array, void>;
  /** Frees what the source holds, whether or not it was read. */
  close?: () => void;
}

type Names = Record<"streamName" | "zoneName" | "collectorName", string>;
type Ids = Record<"streamId" | "zoneId" | "collectorId", string>;

/** A line as the database gives it, with ids in place of names. */
export type Placed<Line extends Names> = Omit<Line, keyof Names> & Ids;

/** Adds to the row itself, to spare a copy of each of millions. */
export function withNames<Row extends Ids>(row: Row, nameOf: NameOf): Row & Names {
  return Object.assign(row, {
    streamName: nameOf(row.streamId),
    zoneName: nameOf(row.zoneId),
    collectorName: nameOf(row.collectorId),
  });
}
