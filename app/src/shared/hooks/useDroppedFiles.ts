import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice, type PickedFile } from '../../services/device';

/** Takes the files that are dropped or pasted on the screen in view. True while some hover over it. */
export function useDroppedFiles(take: (files: PickedFile[]) => unknown): boolean {
  const { listenForFiles } = useDevice();
  const isFocused = useIsFocused();
  const [isOver, setIsOver] = useState(false);
  const onFiles = useEffectEvent(take);

  useEffect(() => {
    if (isFocused) {
      return listenForFiles({ onFiles: files => onFiles(files), onHover: setIsOver });
    }
  }, [listenForFiles, isFocused]);
  return isOver;
}
