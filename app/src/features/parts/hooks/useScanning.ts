import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { partMatcher, tidyBarcode } from '@vanclerk/core';
import { useCollection } from '../../../services/workspace';
import { partsNamedBy } from '../codes';
import { partWithBarcode } from './useParts';
import { useScannedLines } from './useScannedLines';

/** What a code leads to: its part, a line on the job, or the form for a new part. */
export function useScanning(jobId: string | undefined) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const parts = useCollection('parts');
  const scanned = useScannedLines(jobId);

  function take(code: string) {
    // A supplier's label often holds the SKU.
    const part = partWithBarcode(parts, code) ?? partMatcher(partsNamedBy(parts, [code]))(code);
    const barcode = tidyBarcode(code);
    if (!jobId) {
      const [name, params] = part ? ['Part', { id: part.id }] : ['PartForm', { barcode }];
      navigation.dispatch(StackActions.replace(name, params));
    } else if (part) {
      scanned.add(part);
    } else {
      navigation.navigate('PartForm', { barcode, jobId });
    }
  }

  function takeFromCamera(code: string) {
    // One picture can hold two codes, and the first may have led away.
    if (navigation.isFocused()) {
      take(code);
    }
  }

  return { ...scanned, isFocused, take, takeFromCamera };
}
