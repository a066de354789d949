/** Small, because a payment waits while a batch is formatted. */
export const BATCH_ROWS = 500;

/** A table's CSV, fixed at one moment. It holds no database connection while it waits for its reader. */
export interface CsvSource {
  rowCount: number;
  heading: string;
  chunks: AsyncIterator<Uint8Array, void> | Iterator<Uint8Array, void>;
  /** Frees what the source holds, whether or not it was read. */
  close?: () => void;
}

export type Names = Record<"streamName" | "zoneName" | "collectorName", string>;
export type Ids = Record<"streamId" | "zoneId" | "collectorId", string>;

/** A line as the database gives it, with ids in place of names. */
export type Placed<Line extends Names> = Omit<Line, keyof Names> & Ids;
