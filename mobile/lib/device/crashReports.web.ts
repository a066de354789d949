// Crashlytics has no web version. In a browser, errors stay in the console.

export function startCrashReports(): void {}

export function identifyInCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
