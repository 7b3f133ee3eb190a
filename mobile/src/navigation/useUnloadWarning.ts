/** Phones have no page to unload. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => {};
