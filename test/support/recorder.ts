import type {
  MicrophoneAccess,
  Recorder,
  RecordingListener,
} from 'services/recorder';

export class FakeRecorder implements Recorder {
  readonly files = new Set<string>();
  permission: MicrophoneAccess = 'granted';
  /** Set for as long as it is recording. */
  listener: RecordingListener | null = null;

  access = (): Promise<MicrophoneAccess> => Promise.resolve(this.permission);
  requestAccess = this.access;

  start(id: string, listener: RecordingListener): Promise<string> {
    if (this.permission !== 'granted')
      return Promise.reject(new Error('No microphone'));
    const fileName = `${id}.m4a`;
    this.listener = listener;
    this.files.add(fileName);
    return Promise.resolve(fileName);
  }

  stop(): Promise<void> {
    this.listener = null;
    return Promise.resolve();
  }

  remove(fileName: string): Promise<void> {
    this.files.delete(fileName);
    return Promise.resolve();
  }

  attach(form: FormData, field: string, fileName: string): Promise<void> {
    if (!this.files.has(fileName))
      return Promise.reject(new Error(`No file ${fileName}`));
    form.append(field, fileName);
    return Promise.resolve();
  }
}
