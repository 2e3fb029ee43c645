import type JSZip from 'jszip';

import { yieldToEventLoop } from './event-loop';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

const BYTES_PER_BATCH = 64 * 1024;

/**
 * Passes each chunk of `stream` to `onChunk`, and stops when that throws. It pauses after each batch,
 * because JSZip on its own never lets React Native render.
 */
export function consumeZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  onChunk: (chunk: Uint8Array, fraction: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let batchByteCount = 0;
    let isPaused = false;
    let hasFailed = false;

    async function pauseForRender(): Promise<void> {
      isPaused = true;
      stream.pause();
      await yieldToEventLoop();
      isPaused = false;
      batchByteCount = 0;
      if (!hasFailed) stream.resume();
    }

    stream.on('data', (chunk, { percent }) => {
      // A paused stream still emits the rest of the block that it is inflating.
      if (hasFailed) return;
      try {
        onChunk(chunk, percent / 100);
        batchByteCount += chunk.length;
        if (batchByteCount >= BYTES_PER_BATCH && !isPaused) void pauseForRender();
      } catch (error) {
        hasFailed = true;
        stream.pause();
        reject(error);
      }
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
}
