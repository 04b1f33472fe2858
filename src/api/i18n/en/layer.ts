export const layer = {} as const;
