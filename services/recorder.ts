export type MicrophoneAccess = 'granted' | 'denied' | 'unasked';

export interface RecordingListener {
  /** About ten times a second, from 0 (silence) to 1. Speech lies above 0.3. */
  onLevel: (level: number) => void;
  /** The system took the microphone, as for a call. What was recorded is kept by `stop`. */
  onInterrupted: () => void;
}

/** Recordings go by relative file name, since an iOS update moves the app's folder. */
export interface Recorder {
  access(): Promise<MicrophoneAccess>;
  requestAccess(): Promise<MicrophoneAccess>;
  /** Resolves, once sound is being taken, with the name of the file: the id and an extension. */
  start(id: string, listener: RecordingListener): Promise<string>;
  /** Resolves once the file is whole. Does nothing when idle. */
  stop(): Promise<void>;
  /** Does nothing if the file is already gone. */
  remove(fileName: string): Promise<void>;
  /** Adds a recording to a multipart request. */
  attach(form: FormData, field: string, fileName: string): Promise<void>;
}
