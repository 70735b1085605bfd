/**
 * Everything that the app needs from the device. `index.js` hands in the
 * phone's own; development and tests hand in stand-ins.
 */
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';

import type { Session } from '@core/contract/accounts';

export type SecureTokenStore = {
  read: () => Promise<Session | null>;
  write: (session: Session) => Promise<void>;
  clear: () => Promise<void>;
};

export type StorageBackend = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** A file that can be read or uploaded from its `uri`. */
export type LocalFile = { uri: string; name: string };
export type PickedFile = LocalFile & { sizeBytes: number };

export class StorageFullError extends Error {
  constructor() {
    super('This phone is out of storage. Free some space and try again.');
  }
}

/**
 * The app's private storage. Paths are relative, with `/` between folders,
 * which are made as needed. A write to a full disk rejects with `StorageFullError`.
 */
export type FileStore = {
  readText: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  /** Makes the file if it is absent. */
  appendBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Copies a picked photo in from wherever the picker left it. */
  copyIn: (uri: string, path: string) => Promise<void>;
  /** Replaces what is at `to`. */
  move: (from: string, to: string) => Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
  /** Null if there is no such file. */
  sizeOf: (path: string) => Promise<number | null>;
  /** The names of the files and folders directly in a folder; none if it is absent. */
  list: (folder: string) => Promise<string[]>;
  /** An address from which the file can be shown, played or uploaded. */
  uriOf: (path: string) => Promise<string>;
  /** A multipart body with each file as a part named `files`. */
  formOf: (files: LocalFile[]) => Promise<FormData>;
};

export type PhotoSource = 'camera' | 'library';

export class PermissionRefusedError extends Error {}

/** Each resolves to an empty list when the user cancels. Other errors carry a message for the user. */
export type Pickers = {
  pickFiles: () => Promise<PickedFile[]>;
  /** Downsized photos. Rejects with `PermissionRefusedError` if access is refused. */
  pickPhotos: (source: PhotoSource, limit: number) => Promise<LocalFile[]>;
};

export type MusicEvents = {
  /** The file is loaded and takes commands. */
  onReady: (durationMs: number) => void;
  /** Comes about four times a second while playing, and may come on a seek. */
  onPosition: (positionMs: number) => void;
  onEnded: () => void;
  /** A phone call, another app or unplugged headphones took the sound away. */
  onInterrupted: () => void;
  onError: () => void;
};

export type OpenMusic = {
  play: () => void;
  pause: () => void;
  seek: (positionMs: number) => void;
  /** Keeps the pitch. */
  setSpeed: (speed: number) => void;
  /** No event comes after this. */
  close: () => void;
};

export type MusicPlayer = {
  /** Streams one file, paused at its start. Close one before opening the next. */
  open: (uri: string, events: MusicEvents) => OpenMusic;
  /** The audio library plays through a component, which the app mounts once. */
  Output: ComponentType;
};

export type Device = {
  tokens: SecureTokenStore;
  records: StorageBackend;
  files: FileStore;
  pickers: Pickers;
  music: MusicPlayer;
  setKeepAwake: (awake: boolean) => void;
  openSettings: () => void;
};
