import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Coordinates } from '../../src/geo/coordinates.js';

export type OsmTags = Record<string, string>;

export interface OsmData {
  /** In ascending order of id. */
  nodes: (Coordinates & { id: number; tags: OsmTags })[];
  ways: { id: number; nodeIds: number[]; tags: OsmTags }[];
}

// Field numbers follow OpenStreetMap's fileformat.proto and osmformat.proto.

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodePrimitiveBlock({ nodes, ways }: OsmData): Uint8Array {
  const stringIndexes = new Map([['', 0]]);
  function getStringIndex(text: string): number {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  }

  const denseNodes = encodeMessage((writer) => {
    writer.writePackedSVarint(1, encodeDeltas(nodes.map((node) => node.id)));
    writer.writePackedSVarint(8, encodeDeltas(nodes.map((node) => Math.round(node.lat * 1e7))));
    writer.writePackedSVarint(9, encodeDeltas(nodes.map((node) => Math.round(node.lng * 1e7))));
    writer.writePackedVarint(
      10,
      nodes.flatMap((node) => [...Object.entries(node.tags).flat().map(getStringIndex), 0]),
    );
  });
  const encodedWays = ways.map((way) =>
    encodeMessage((writer) => {
      writer.writeVarintField(1, way.id);
      writer.writePackedVarint(2, Object.keys(way.tags).map(getStringIndex));
      writer.writePackedVarint(3, Object.values(way.tags).map(getStringIndex));
      writer.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    }),
  );
  return encodeMessage((writer) => {
    writer.writeBytesField(
      1,
      encodeMessage((table) =>
        [...stringIndexes.keys()].forEach((text) => table.writeStringField(1, text)),
      ),
    );
    writer.writeBytesField(
      2,
      encodeMessage((group) => group.writeBytesField(2, denseNodes)),
    );
    writer.writeBytesField(
      2,
      encodeMessage((group) => encodedWays.forEach((way) => group.writeBytesField(3, way))),
    );
  });
}

export async function writePbf(outputFile: string, data: OsmData): Promise<void> {
  const header = encodeMessage((writer) => {
    writer.writeStringField(4, 'OsmSchema-V0.6');
    writer.writeStringField(4, 'DenseNodes');
  });
  await writeFile(outputFile, [
    encodeFileBlock('OSMHeader', header),
    encodeFileBlock('OSMData', encodePrimitiveBlock(data)),
  ]);
}
