import type { CalendarDate } from '@vanclerk/core';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { DeviceStorage, PickedFile } from './storage';

export type CameraState =
  { status: 'starting' | 'denied' | 'missing' } | { status: 'ready'; hasTorch: boolean };

export interface CameraHandle {
  takePhoto(): Promise<PickedFile>;
}

/** The live picture, filling its parent. It asks for permission when it first shows. */
export interface CameraProps {
  ref?: Ref<CameraHandle>;
  active: boolean;
  torch: boolean;
  onState(state: CameraState): void;
  /** Turns the scanner on. Called once each time a code comes into view. */
  onCode?(code: string): void;
}

/** Wraps a field's face, and opens the platform's own date or time picker from it. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: CalendarDate | null;
  locale: string;
  onChange(value: string | null): void;
  onFocus?(): void;
  onBlur?(): void;
  children: ReactNode;
}

export interface OutgoingFile {
  url: string;
  name: string;
  mime: string;
}

/** By key, such as `Escape`, `Alt+ArrowDown` or `Mod+Enter`, where Mod is Ctrl or ⌘. */
export type Shortcuts = Record<string, () => void>;

/** All that differs between a phone and a browser. Each entry point hands its own in. */
export interface Device extends DeviceStorage {
  serverUrl: string;
  /** The device's own language tag and zone, to prefill what a newcomer is asked. */
  locale: string;
  timeZone: string;

  Camera: ComponentType<CameraProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;

  /** A picker gives no files when it is cancelled. */
  pickPhotos(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** PDFs and images. */
  pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]>;
  pickSpreadsheet(): Promise<PickedFile[]>;
  /** Compresses a photo to at most `maxBytes`, keeping it large enough to read. */
  shrinkPhoto(photo: PickedFile, maxBytes: number): Promise<PickedFile>;
  /** The share sheet on a phone, a download in a browser. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Takes a promise, because a browser opens a tab only during the tap that asks for it. */
  openInBrowser(url: Promise<string>): Promise<void>;
  /** Absent where the app can't lead to its own permissions. */
  openSettings?(): Promise<void>;

  /** Files dropped or pasted onto the app. These two return a function that stops listening. */
  listenForFiles(listener: {
    onFiles(files: PickedFile[]): void;
    onHover(isOver: boolean): void;
  }): () => void;
  listenForKeys(shortcuts: Shortcuts): () => void;
}
