interface DriverError {
  code?: string;
  constraint?: string;
}

const DEADLOCK = "40P01";

function driverError(error: unknown): DriverError {
  return (error instanceof Error ? (error.cause as DriverError | undefined) : undefined) ?? {};
}

/** The name of the constraint or unique index that a statement broke. */
export function brokenConstraint(error: unknown): string | undefined {
  return driverError(error).constraint;
}

export function isDeadlock(error: unknown): boolean {
  return driverError(error).code === DEADLOCK;
}
