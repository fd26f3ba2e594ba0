/** The cropped photos that History keeps, each a JPEG under a file name. */
export interface SolveImages {
  save(name: string, base64: string): Promise<void>;
  /** An address that an image can show, or null if the file is gone. It holds for this launch only. */
  uriOf(name: string): Promise<string | null>;
  /** In base64, or null if the file is gone. */
  read(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
