import { offsetCoordinates, type Coordinates } from '../../src/geo/coordinates.js';
import {
  COLONIAS,
  EAST_WEST_AVENUES,
  EAST_WEST_STREETS,
  LANDMARKS,
  NORTH_SOUTH_AVENUES,
  NORTH_SOUTH_STREETS,
} from './names.js';
import type { OsmData, OsmTags } from './writePbf.js';

export const CITY_CENTER: Coordinates = { lat: 19.4188, lng: -99.1606 };

const BLOCK_METERS = 150;
const RADIUS_BLOCKS = 40;
const AVENUE_INTERVAL_BLOCKS = 8;
const COLONIA_SIZE_BLOCKS = 16;
const ROTATION_RADIANS = 0.2;
const GRID_INDEXES = Array.from(
  { length: RADIUS_BLOCKS * 2 + 1 },
  (_, index) => index - RADIUS_BLOCKS,
);

type GridPoint = [column: number, row: number];

/** Converts blocks east and north of the center to coordinates on a rotated, slightly curved grid. */
export function getGridCoordinates(column: number, row: number): Coordinates {
  const x = column * BLOCK_METERS + 35 * Math.sin(column * 1.3) + 70 * Math.sin(row / 6);
  const y = row * BLOCK_METERS + 35 * Math.sin(row * 0.9) + 70 * Math.sin(column / 7);
  const [sine, cosine] = [Math.sin(ROTATION_RADIANS), Math.cos(ROTATION_RADIANS)];
  return offsetCoordinates(CITY_CENTER, x * cosine - y * sine, x * sine + y * cosine);
}

function getNodeId([column, row]: GridPoint): number {
  return (row + RADIUS_BLOCKS) * GRID_INDEXES.length + column + RADIUS_BLOCKS + 1;
}

/** Avenues are two-way. The streets between them are one-way, in alternating directions. */
function getRoadTags(gridIndex: number, avenueNames: string[], streetNames: string[]): OsmTags {
  const lineIndex = gridIndex + RADIUS_BLOCKS;
  const avenueIndex = Math.floor(lineIndex / AVENUE_INTERVAL_BLOCKS);
  if (lineIndex % AVENUE_INTERVAL_BLOCKS === 0) {
    return { highway: 'primary', maxspeed: '50', name: avenueNames[avenueIndex] ?? '' };
  }
  return {
    highway: 'residential',
    oneway: lineIndex % 2 ? 'yes' : '-1',
    name: streetNames[lineIndex - avenueIndex - 1] ?? '',
  };
}

export function generateCity(): OsmData {
  const city: OsmData = { nodes: [], ways: [] };

  function addNode([column, row]: GridPoint, tags: OsmTags = {}): void {
    city.nodes.push({ id: city.nodes.length + 1, ...getGridCoordinates(column, row), tags });
  }

  function addRoad(points: GridPoint[], tags: OsmTags): void {
    for (let start = 0; start < points.length - 1; start += 2) {
      city.ways.push({
        id: city.ways.length + 1,
        nodeIds: points.slice(start, start + 3).map(getNodeId),
        tags,
      });
    }
  }

  GRID_INDEXES.forEach((row) => GRID_INDEXES.forEach((column) => addNode([column, row])));
  for (const index of GRID_INDEXES) {
    addRoad(
      GRID_INDEXES.map((column) => [column, index]),
      getRoadTags(index, EAST_WEST_AVENUES, EAST_WEST_STREETS),
    );
    addRoad(
      GRID_INDEXES.map((row) => [index, row]),
      getRoadTags(index, NORTH_SOUTH_AVENUES, NORTH_SOUTH_STREETS),
    );
  }
  const diagonalTags = { highway: 'primary', maxspeed: '50' };
  addRoad(
    GRID_INDEXES.slice(0, -10).map((index) => [index, index + 10]),
    { ...diagonalTags, name: 'Paseo de la Reforma' },
  );
  addRoad(
    GRID_INDEXES.slice(0, -14).map((index) => [index, -index - 14]),
    { ...diagonalTags, name: 'Avenida División del Norte' },
  );

  COLONIAS.forEach((name, index) =>
    addNode(
      [((index % 5) - 2) * COLONIA_SIZE_BLOCKS, (Math.floor(index / 5) - 2) * COLONIA_SIZE_BLOCKS],
      { place: 'neighbourhood', name },
    ),
  );
  LANDMARKS.forEach(([name, amenity, column, row]) =>
    addNode([column + 0.4, row + 0.2], { amenity, name }),
  );
  for (let row = -8; row <= 8; row++) {
    addNode([-38.9, row + 0.5], {
      'addr:street': 'Orizaba',
      'addr:housenumber': String(152 + row * 10),
    });
  }
  return city;
}
