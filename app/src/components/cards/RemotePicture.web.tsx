import {useEffect, useState} from 'react';

const fill = {position: 'absolute', width: '100%', height: '100%', objectFit: 'contain'} as const;

/**
 * Fills its parent with a picture. A plain element, so that the browser loads it lazily. One that
 * fails leaves the parent in view, and is asked for again when the network returns.
 */
export function RemotePicture({uri}: {uri: string}) {
  const [failedUri, setFailedUri] = useState<string>();
  useEffect(() => {
    if (!failedUri) return undefined;
    const retry = () => setFailedUri(undefined);
    addEventListener('online', retry);
    return () => removeEventListener('online', retry);
  }, [failedUri]);
  if (failedUri === uri) return null;
  return (
    <img
      src={uri}
      alt=""
      loading="lazy"
      decoding="async"
      draggable={false}
      style={fill}
      onError={() => setFailedUri(uri)}
    />
  );
}
