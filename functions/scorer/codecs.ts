import {
  AudioSampleSink,
  EncodedPacketSink,
  type InputAudioTrack,
} from 'mediabunny';
import { SAMPLE_RATE } from './samples';

export interface AudioChunk {
  channelData: Float32Array[];
  sampleRate: number;
}

async function* aacChunks(track: InputAudioTrack): AsyncGenerator<AudioChunk> {
  const { decoder: createDecoder } = await import('@audio/decode-aac');
  const config = (await track.getDecoderConfig()) as {
    description?: Uint8Array;
  };
  // ADTS has no description: each of its packets describes itself.
  const decoder = await createDecoder({ asc: config.description });
  try {
    for await (const { data } of new EncodedPacketSink(track).packets())
      yield decoder.decode(data);
  } finally {
    decoder.free();
  }
}

async function* opusChunks(track: InputAudioTrack): AsyncGenerator<AudioChunk> {
  const { OpusDecoder } = await import('opus-decoder');
  const decoder = new OpusDecoder({ sampleRate: SAMPLE_RATE, channels: 1 });
  await decoder.ready;
  try {
    for await (const { data } of new EncodedPacketSink(track).packets())
      yield decoder.decodeFrame(data);
  } finally {
    decoder.free();
  }
}

async function* pcmChunks(track: InputAudioTrack): AsyncGenerator<AudioChunk> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const channelData = Array.from(
      { length: sample.numberOfChannels },
      (_, planeIndex) => {
        const channel = new Float32Array(sample.numberOfFrames);
        sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
        return channel;
      },
    );
    sample.close();
    yield { channelData, sampleRate: sample.sampleRate };
  }
}

/** Decodes a little at a time, so that the reader can stop early. Other codecs throw. */
export async function chunksOf(
  track: InputAudioTrack,
): Promise<AsyncGenerator<AudioChunk>> {
  const codec = await track.getCodec();
  if (codec === 'aac') return aacChunks(track);
  return codec === 'opus' ? opusChunks(track) : pcmChunks(track);
}
