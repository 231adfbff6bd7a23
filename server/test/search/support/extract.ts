import { join } from 'node:path';
import { writePbf, type OsmData } from '../../../dev/demoCity/writePbf.js';
import { offsetCoordinates } from '../../../src/geo/coordinates.js';
import { importRoads } from '../../../src/geo/import/importRoads.js';

const ORIGIN = { lat: 20.67, lng: -103.35 };

/** Converts meters east and north of the test city's origin to coordinates. */
export function getLocation([east, north]: number[]) {
  return offsetCoordinates(ORIGIN, east, north);
}

/** Builds OpenStreetMap data from points in meters. Ways share a node where their points are equal. */
export function createExtract() {
  const data: Required<OsmData> = { nodes: [], ways: [], relations: [] };
  const nodeIds = new Map();

  function addNode(point, tags = {}) {
    return data.nodes.push({ id: data.nodes.length + 1, ...getLocation(point), tags });
  }

  function addWay(points, tags = {}) {
    for (const point of points) {
      if (!nodeIds.has(`${point}`)) nodeIds.set(`${point}`, addNode(point));
    }
    const ids = points.map((point) => nodeIds.get(`${point}`));
    return data.ways.push({ id: data.ways.length + 1, nodeIds: ids, tags });
  }

  return {
    data,
    addNode,
    addWay,
    addStreet: (name, points, tags = {}) =>
      addWay(points, { highway: 'residential', name, ...tags }),
    addRelation: (outerWayIds, tags) =>
      data.relations.push({ id: data.relations.length + 1, outerWayIds, tags }),
  };
}

export function importFile({ context }, pbfFile, reportProgress = (message) => void message) {
  return importRoads({
    database: context.database,
    pbfFile,
    roadDataDirectory: context.settings.ROAD_DATA_DIRECTORY,
    reportProgress,
  });
}

export async function writeExtract({ context }, data) {
  const pbfFile = join(context.settings.ROAD_DATA_DIRECTORY, 'extract.osm.pbf');
  await writePbf(pbfFile, data);
  return pbfFile;
}
