import type { IsoDate, WallTime } from '@locumfolio/domain';

export interface DateInputProps {
  /** For screen readers. */
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export interface TimeInputProps {
  /** For screen readers. */
  label: string;
  /** The browser reports text that is not yet a time as typed, so validate it with `timeInput`. */
  value: WallTime;
  onChange: (time: WallTime) => void;
}
