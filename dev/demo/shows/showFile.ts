/** One file of an upload. */
export type ShowFile = { name: string; bytes: Buffer };
