import { createOSMStream } from 'osm-pbf-parser-node';
import type { Coordinates } from '../coordinates.js';
import type { Place } from '../geocoder.js';

interface OsmElement {
  type?: string;
  id: number;
  lat: number;
  lon: number;
  refs?: number[];
  tags?: Record<string, string>;
}

interface Extract {
  segments: { name?: string; roadClass: string; geometry: string }[];
  addresses: (Coordinates & { kind: Place['kind']; name: string })[];
}

export async function readExtract(pbfFile: string): Promise<Extract> {
  const nodes = new Map<number, Coordinates>();
  const extract: Extract = { segments: [], addresses: [] };
  for await (const element of createOSMStream(pbfFile) as AsyncIterable<OsmElement>) {
    if (element.type === 'node') nodes.set(element.id, { lat: element.lat, lng: element.lon });
    const { name, highway, place } = element.tags ?? {};
    const path = (element.refs ?? [element.id]).flatMap((id) => nodes.get(id) ?? []);
    const midpoint = path[Math.floor(path.length / 2)];
    if (highway && path.length > 1) {
      const geometry = `[${path.map(({ lat, lng }) => `(${lng},${lat})`).join(',')}]`;
      extract.segments.push({ name, roadClass: highway, geometry });
    }
    if (name && midpoint) {
      extract.addresses.push({
        ...midpoint,
        name,
        kind: highway ? 'street' : place ? 'area' : 'landmark',
      });
    }
  }
  return extract;
}
