import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { APPLICATION_ID } from 'constants/config';

const recordingsFolder = (): Directory =>
  new Directory(Paths.document, 'recordings');

export const recordingFile = (fileName: string): File =>
  new File(recordingsFolder(), fileName);

/** The native recorders want a plain path, in a folder that exists. */
export function pathForNewRecording(fileName: string): string {
  recordingsFolder().create({ idempotent: true });
  return decodeURIComponent(new URL(recordingFile(fileName).uri).pathname);
}

export function deleteRecording(fileName: string): void {
  const file = recordingFile(fileName);
  if (file.exists) file.delete();
}

/** Each native project bundles the clips itself: there are too many for Metro. */
export const clipUri = (name: string): string =>
  Platform.OS === 'android'
    ? `android.resource://${APPLICATION_ID}/raw/${name}`
    : Paths.join(Paths.bundle, 'raw', `${name}.mp3`);
