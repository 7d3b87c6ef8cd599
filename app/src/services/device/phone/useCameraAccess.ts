import { useEffect, useState } from 'react';
import { useCameraPermission } from 'react-native-vision-camera';

/** Asks once. The answer follows what the member later allows in the system's settings. */
export function useCameraAccess(isWanted: boolean) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [hasAnswered, setHasAnswered] = useState(false);
  const shouldAsk = isWanted && !hasPermission && !hasAnswered;

  useEffect(() => {
    const finish = () => setHasAnswered(true);
    if (shouldAsk) requestPermission().then(finish, finish);
  }, [shouldAsk, requestPermission]);

  if (hasPermission) return 'granted';
  return hasAnswered ? 'denied' : 'asking';
}
