import { MPEGDecoder } from 'mpg123-decoder';
import NodeID3 from 'node-id3';
import { createMp3Encoder } from 'wasm-media-encoders';
import { SAMPLE_RATE } from './format';

/** The least that keeps the hiss of s, z and c. It is constant, so that players seek exactly. */
const KILOBITS_PER_SECOND = 40;

/** China's rules on synthetic content ask for a label in the file as well as on the screen. */
const SYNTHETIC_TAG = NodeID3.create({
  artist: 'Zizheng',
  copyright: '2009 Yue Tan, modified, CC BY-SA 3.0 US',
  userDefinedText: [{ description: 'AIGC', value: 'AI合成语音 synthetic' }],
});

let encoderReady: ReturnType<typeof createMp3Encoder> | undefined;

/** Encodes the voice's samples as an MP3 file that is tagged as synthetic. */
export async function encodeMp3(samples: Float32Array): Promise<Buffer> {
  const encoder = await (encoderReady ??= createMp3Encoder());
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE,
    outputSampleRate: SAMPLE_RATE,
    bitrate: KILOBITS_PER_SECOND,
  });
  // The encoder reuses the memory that it returns, so the body is copied before the next call.
  const body = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([SYNTHETIC_TAG, body, encoder.finalize()]);
}

export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

/**
 * Gives the first channel of one MP3 file after another. Starting a decoder costs more than
 * decoding a clip, but a damaged file can spoil the next one.
 */
export async function mp3Decoder(): Promise<(bytes: Uint8Array) => Sound> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  return bytes => {
    const { channelData, sampleRate, errors } = decoder.decode(bytes);
    const [samples] = channelData;
    if (!samples?.length || errors.length > 0)
      throw new Error('This is not a readable MP3 file');
    return { samples, sampleRate };
  };
}

export const decodeMp3 = async (bytes: Uint8Array): Promise<Sound> =>
  (await mp3Decoder())(bytes);
