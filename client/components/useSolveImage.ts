import { useEffect, useState } from 'react';
import { solveImages } from '../services/solveImages';

/** The address of a solve's cropped photo; null while it loads, for a typed problem, or if the file is gone. */
export function useSolveImage(imageName: string | null): string | null {
  const [found, setFound] = useState<{ name: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!imageName) return;
    let wanted = true;
    void solveImages
      .uriOf(imageName)
      .catch(() => null)
      .then((uri) => wanted && setFound({ name: imageName, uri }));
    return () => {
      wanted = false;
    };
  }, [imageName]);

  return found?.name === imageName ? found.uri : null;
}
