import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Coordinates } from '../../src/geo/coordinates.js';

export type OsmTags = Record<string, string>;

export interface OsmData {
  /** In ascending order of id. */
  nodes: (Coordinates & { id: number; tags: OsmTags })[];
  ways: { id: number; nodeIds: number[]; tags: OsmTags }[];
  relations?: { id: number; outerWayIds: number[]; tags: OsmTags }[];
}

const BLOCK_ELEMENT_COUNT = 8000;
const WAY_MEMBER_TYPE = 1;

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

function encodePrimitiveBlock({
  nodes = [],
  ways = [],
  relations = [],
}: Partial<OsmData>): Uint8Array {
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
  function writeIdAndTags(writer: PbfWriter, id: number, tags: OsmTags): void {
    writer.writeVarintField(1, id);
    writer.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    writer.writePackedVarint(3, Object.values(tags).map(getStringIndex));
  }

  const encodedRelations = relations.map(({ id, outerWayIds, tags }) =>
    encodeMessage((writer) => {
      writeIdAndTags(writer, id, tags);
      writer.writePackedVarint(
        8,
        outerWayIds.map(() => getStringIndex('outer')),
      );
      writer.writePackedSVarint(9, encodeDeltas(outerWayIds));
      writer.writePackedVarint(
        10,
        outerWayIds.map(() => WAY_MEMBER_TYPE),
      );
    }),
  );
  const encodedWays = ways.map((way) =>
    encodeMessage((writer) => {
      writeIdAndTags(writer, way.id, way.tags);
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
      encodeMessage((group) => {
        if (nodes.length > 0) group.writeBytesField(2, denseNodes);
        encodedWays.forEach((way) => group.writeBytesField(3, way));
        encodedRelations.forEach((relation) => group.writeBytesField(4, relation));
      }),
    );
  });
}

/** Each block holds elements of one type. */
function* encodeDataBlocks(data: OsmData): Generator<Buffer> {
  for (const type of ['nodes', 'ways', 'relations'] as const) {
    const elements = data[type] ?? [];
    for (let start = 0; start < elements.length; start += BLOCK_ELEMENT_COUNT) {
      const block = { [type]: elements.slice(start, start + BLOCK_ELEMENT_COUNT) };
      yield encodeFileBlock('OSMData', encodePrimitiveBlock(block));
    }
  }
}

export async function writePbf(outputFile: string, data: OsmData): Promise<void> {
  const header = encodeMessage((writer) => {
    writer.writeStringField(4, 'OsmSchema-V0.6');
    writer.writeStringField(4, 'DenseNodes');
  });
  await writeFile(outputFile, [encodeFileBlock('OSMHeader', header), ...encodeDataBlocks(data)]);
}
