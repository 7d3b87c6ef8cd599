import dayjs from 'dayjs';
import type { DateTimeInputProps } from '../device';

type Mode = DateTimeInputProps['mode'];

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The pickers work in the phone's own zone, so a value goes in and comes out as local time.

export function toPickerDate(mode: Mode, value: string | null) {
  if (!value) return new Date();
  // No clock changes at noon, or in mid-January.
  return dayjs(mode === 'date' ? `${value}T12:00` : `${dayjs().year()}-01-15T${value}`).toDate();
}

export const fromPickerDate = (mode: Mode, date: Date) => dayjs(date).format(FORMATS[mode]);
