export const waitForDelay = (delayMs: number) =>
  new Promise<void>(resolve => setTimeout(resolve, delayMs));
