import type { ReactElement } from 'react';

export type TokenStorage = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
};

/** Horizontally swipeable pages that fill their parent. */
export type PagerProps = {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
};

/** The platform's date or time picker. It is open while it is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onCancel: () => void;
};

/** A file on the phone, from a picker or the camera. */
export type LocalFile = { uri: string; name: string; mimeType: string };
