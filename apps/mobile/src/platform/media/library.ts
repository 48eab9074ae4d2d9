/** A photo or video in a temporary file, which the receiver deletes. */
export interface MediaFile {
  type: 'image' | 'video';
  path: string;
  mimeType: string;
  size: number;
  durationMs?: number;
}

export interface PickedDocument {
  name: string;
  mimeType: string;
  /** Null when the document's provider does not report it. */
  size: number | null;
  /** Copies the document to a temporary file, which the caller deletes, and returns its path. */
  copyToTemporaryFile(): Promise<string>;
}

/** The system's pickers, which need no permission. A cancelled picker resolves to no items. */
export interface Pickers {
  pickMedia(options: { includesVideos: boolean; maxCount: number }): Promise<MediaFile[]>;
  pickDocuments(): Promise<PickedDocument[]>;
}

export interface JpegOptions {
  /** The longest side in pixels. A smaller picture is not enlarged. */
  maxDimension: number;
  /** From 0 to 100. */
  quality: number;
}

export interface Jpeg {
  bytes: Uint8Array;
  /** The upright size of the source, in pixels. */
  sourceWidth: number;
  sourceHeight: number;
}

export interface ImageProcessor {
  /** Renders a photo or a video's first frame upright, without the source's metadata. */
  renderJpeg(source: Pick<MediaFile, 'type' | 'path'>, options: JpegOptions): Promise<Jpeg>;
}

/** Hands a decrypted file to the system, which takes the file's name and format from `path`. */
export interface FileExporter {
  saveToGallery(path: string, type: MediaFile['type']): Promise<void>;
  /** Also resolves when the user dismisses the share sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
