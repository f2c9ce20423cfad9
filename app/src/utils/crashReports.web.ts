/** Crashlytics has no web SDK, so in a browser errors go no further than its console. */
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
