import type { Format } from '@vanclerk/core';
import { createContext } from 'react';
import { useProvided } from './useProvided';

export const FormatContext = createContext<Format | null>(null);

/** Numbers and dates in the member's language and the business's country, currency and zone. */
export const useFormat = () => useProvided(FormatContext);
