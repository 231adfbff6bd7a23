import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import type { Coordinates } from '../../geo/coordinates.js';
import { defineIdColumn, definePointColumn, type Row } from './columns.js';

export const SAVED_PLACE_KINDS = ['home', 'work', 'other'] as const;

export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

export interface SavedPlace extends Row<SavedPlace> {
  id: CreationOptional<string>;
  userId: string;
  kind: SavedPlaceKind;
  label: string | null;
  address: string;
  location: Coordinates;
  createdAt: Date;
}

export function defineSavedPlace(sequelize: Sequelize): ModelStatic<SavedPlace> {
  return sequelize.define<SavedPlace>(
    'SavedPlace',
    {
      id: defineIdColumn(),
      userId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      label: DataTypes.TEXT,
      address: DataTypes.TEXT,
      location: definePointColumn('location'),
      createdAt: DataTypes.DATE,
    },
    { tableName: 'saved_places' },
  );
}
