import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { partMatcher, tidyBarcode } from '@vanclerk/core';
import { useEffect, useRef } from 'react';
import { useCollection } from '../../../services/workspace';
import { partWithBarcode } from './useParts';
import { useScannedLines } from './useScannedLines';

/** Back from the form, the camera may still be on the same label. That is not a second scan. */
const SAME_LABEL_MS = 4_000;

/** What a code leads to: its part, a line on the job, or the form for a new part. */
export function useScanning(jobId: string | undefined) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const parts = useCollection('parts');
  const scanned = useScannedLines(jobId);
  const unknown = useRef({ code: '', ignoredUntil: 0 });

  useEffect(() => {
    if (isFocused) {
      unknown.current.ignoredUntil = Date.now() + SAME_LABEL_MS;
    }
  }, [isFocused]);

  function take(code: string) {
    // A supplier's label often holds the SKU.
    const part = partWithBarcode(parts, code) ?? partMatcher(parts.all)(code);
    const barcode = tidyBarcode(code);
    if (!jobId) {
      const [name, params] = part ? ['Part', { id: part.id }] : ['PartForm', { barcode }];
      navigation.dispatch(StackActions.replace(name, params));
    } else if (part) {
      scanned.add(part);
    } else {
      unknown.current = { code, ignoredUntil: Infinity };
      navigation.navigate('PartForm', { barcode, jobId });
    }
  }

  function takeFromCamera(code: string) {
    const isSameLabel = code === unknown.current.code && Date.now() < unknown.current.ignoredUntil;
    // One picture can hold two codes, and the first may have led away.
    if (!isSameLabel && navigation.isFocused()) {
      take(code);
    }
  }

  return { ...scanned, isFocused, take, takeFromCamera };
}
