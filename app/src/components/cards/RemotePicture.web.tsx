const fill = {position: 'absolute', width: '100%', height: '100%', objectFit: 'contain'} as const;

/** Fills its parent with a picture. A plain element, so that the browser loads it lazily. */
export function RemotePicture({uri}: {uri: string}) {
  return <img src={uri} alt="" loading="lazy" decoding="async" draggable={false} style={fill} />;
}
