/** `photo` is a JPEG that photo.ts has prepared. */
export type Problem = { readonly note: string } & ({ readonly photo: Buffer } | { readonly text: string });
