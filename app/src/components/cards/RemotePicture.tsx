import FastImage from '@d11/react-native-fast-image';
import {StyleSheet} from 'react-native';
import {CLIENT_NAME} from '@/services/clientName';

const headers = {'User-Agent': CLIENT_NAME ?? '', Accept: 'image/*'};

/** Fills its parent with a picture that is cached on disk. */
export function RemotePicture({uri}: {uri: string}) {
  return <FastImage source={{uri, headers}} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
