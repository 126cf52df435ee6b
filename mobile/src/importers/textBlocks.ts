import '@/importers/textDecoderPolyfill'

import { ensureString } from 'ensure-string'

export const BLOCK_BYTES = 256 * 1024

export interface TextBlock {
  text: string
  byteCount: number
}

export const normalizeLineBreaks = (text: string): string => text.replace(/\r\n?/g, '\n')

const decodeBlock = (bytes: Uint8Array): TextBlock => ({
  text: normalizeLineBreaks(ensureString(bytes)),
  byteCount: bytes.length,
})

/** A cut before a printable ASCII byte splits neither a UTF-8 sequence nor a CRLF pair. */
const findCutIndex = (bytes: Uint8Array): number => {
  const index = bytes.findLastIndex((byte) => byte >= 0x20 && byte < 0x80)
  return index > 0 ? index : bytes.length
}

/** Decodes chunks of any size into blocks of at most BLOCK_BYTES, reusing one buffer. */
export async function* readTextBlocks(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<TextBlock> {
  const buffer = new Uint8Array(BLOCK_BYTES)
  let bufferedByteCount = 0
  for await (const chunk of chunks) {
    let offset = 0
    while (offset < chunk.length) {
      const bytes = chunk.subarray(offset, offset + BLOCK_BYTES - bufferedByteCount)
      buffer.set(bytes, bufferedByteCount)
      bufferedByteCount += bytes.length
      offset += bytes.length
      if (bufferedByteCount === BLOCK_BYTES) {
        const cutIndex = findCutIndex(buffer)
        yield decodeBlock(buffer.subarray(0, cutIndex))
        buffer.copyWithin(0, cutIndex)
        bufferedByteCount -= cutIndex
      }
    }
  }
  if (bufferedByteCount > 0) {
    yield decodeBlock(buffer.subarray(0, bufferedByteCount))
  }
}
