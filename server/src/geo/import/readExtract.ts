import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';

/** A PBF file starts with a length, a field tag, another length and then this block type. */
const SIGNATURE = 'OSMHeader';
const SIGNATURE_OFFSET = 6;

export type OsmTags = Record<string, string>;

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

/** `OSMTransform` throws on bad input, which would end the process instead of failing the stream. */
class CheckedOsmTransform extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

/** Throws unless `pbfFile` is readable and starts like a PBF file. Returns its size in bytes. */
export async function checkExtract(pbfFile: string): Promise<number> {
  const file = await open(pbfFile).catch((cause: Error) => {
    throw new Error(`Cannot read ${pbfFile}: ${cause.message}`, { cause });
  });
  try {
    const stats = await file.stat();
    if (!stats.isFile()) throw new Error(`${pbfFile} is not a file`);
    if (stats.size === 0) throw new Error(`${pbfFile} is empty`);
    const { buffer } = await file.read(Buffer.alloc(SIGNATURE.length), {
      position: SIGNATURE_OFFSET,
    });
    if (buffer.toString() !== SIGNATURE) {
      throw new Error(`${pbfFile} is not an OpenStreetMap PBF file (.osm.pbf)`);
    }
    return stats.size;
  } finally {
    await file.close();
  }
}

/** Yields the elements of `pbfFile` one block at a time, with the fraction of the file read. */
export async function* readExtract(
  pbfFile: string,
): AsyncGenerator<{ elements: OsmElement[]; fraction: number }> {
  const byteCount = await checkExtract(pbfFile);
  const input = createReadStream(pbfFile);
  const parser = new CheckedOsmTransform({ withTags: true }, { readableHighWaterMark: 1 });
  try {
    // A failure destroys `parser`, so the loop receives it.
    for await (const block of pipeline(input, parser, () => {})) {
      // The file header arrives as a block whose only element has no type.
      const elements = (block as OsmElement[]).filter((element) => element.type);
      yield { elements, fraction: input.bytesRead / byteCount };
    }
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`${pbfFile} is truncated or corrupt (${reason}); download it again`, { cause });
  }
}
