import type { Rect, Size } from '../utils/geometry';

/** A picture whose size is that of its upright form, whatever its EXIF says. */
export interface Photo extends Size {
  readonly uri: string;
}

/** Cut `area` out of the photo, scale it to `size`, then turn it clockwise. */
export interface Cut {
  readonly area: Rect;
  readonly size: Size;
  readonly turns: number;
}

export interface Photos {
  /** Rejects when the file is no picture. */
  open(uri: string): Promise<Photo>;
  /** A new JPEG in base64, with white behind any transparency and no metadata. `quality` is from 0 to 1. */
  encode(photo: Photo, cut: Cut, quality: number): Promise<string>;
  /** Whether files can be dropped or pasted into the app. */
  readonly takesFiles: boolean;
  /** Reports files that are dropped or pasted into the app. Returns the way to stop. */
  onFileGiven(listener: (uri: string) => void): () => void;
}
