/** A JPEG in base64. In this form a photo is stored in the same transaction as its draft or its queued post. */
export type Jpeg = string;

export type PhotoOrigin = 'camera' | 'library';

export interface PhotoSource {
  /** Lets the person take or choose a photo, which comes back upright, shrunk to the limit and without metadata. */
  pick(origin: PhotoOrigin): Promise<{ jpeg: Jpeg } | 'cancelled' | 'denied'>;
  /** The photo that was picked while the system had closed the app's screen to free memory, as Android may. */
  recover(): Promise<Jpeg | null>;
  /** Lends the photo to `upload` as whatever this platform's FormData takes for a file. */
  asFormFile<Result>(jpeg: Jpeg, upload: (file: Blob) => Promise<Result>): Promise<Result>;
}
