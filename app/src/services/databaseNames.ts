import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  readdir,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** AsyncStorage cannot list its databases, but documents the folder where each has its own. */
export async function databaseNames(): Promise<string[]> {
  const base =
    Platform.OS === 'ios' ? `${LibraryDirectoryPath}/Application Support` : DocumentDirectoryPath;
  const folder = `${base}/async-storage/databases`;
  return (await exists(folder)) ? readdir(folder) : [];
}
