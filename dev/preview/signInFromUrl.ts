export const signInFromUrl = async (): Promise<void> => {};
