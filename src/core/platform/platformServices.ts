import type { AxiosAdapter } from 'axios';

/** Keychain or keystore entries, one a store id. Each method rejects when the keychain fails. */
export interface SecureStorage {
  getConnectionKey(storeId: string): Promise<string | null>;
  setConnectionKey(storeId: string, connectionKey: string): Promise<void>;
  deleteConnectionKey(storeId: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type PhotoPickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' }
  | { status: 'failed' };

export interface PhotoResizeOptions {
  /** Upper bound of the long side in pixels. A smaller image keeps its size. */
  maxDimension: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface Photos {
  /** Opens the camera. The caller requests the camera permission first. */
  takePhoto(): Promise<PhotoPickResult>;
  pickFromLibrary(selectionLimit: number): Promise<PhotoPickResult>;
  /** Writes an upright JPEG without metadata. Rejects when `uri` is not a readable image. */
  resizePhoto(
    uri: string,
    options: PhotoResizeOptions,
  ): Promise<{ uri: string; byteCount: number }>;
}

export interface Permissions {
  requestCameraPermission(): Promise<'granted' | 'denied' | 'unavailable'>;
  openSystemSettings(): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

/** A multipart file value. React Native's FormData takes the object; Node and browsers take a File. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface PlatformServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  photos: Photos;
  permissions: Permissions;
  clipboard: Clipboard;
  links: Links;
  /** Follows redirects and sets `response.request.responseURL` to the final URL, as XMLHttpRequest does. */
  httpAdapter: AxiosAdapter;
  createJpegUploadPart(uri: string, fileName: string): Promise<UploadPart>;
  createUuid(): string;
}
