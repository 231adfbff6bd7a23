import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelAttributeColumnOptions,
} from 'sequelize';
import type { Coordinates } from '../../geo/coordinates.js';

/** Base type of a model instance. The migrations define constraints and indexes. */
export type Row<Instance extends Model> = Model<
  InferAttributes<Instance>,
  InferCreationAttributes<Instance>
>;

/** The form in which `pg` returns a `point`: x is the longitude and y the latitude. */
export interface PostgresPoint {
  x: number;
  y: number;
}

export function fromPostgresPoint(point: PostgresPoint): Coordinates {
  return { lat: point.y, lng: point.x };
}

export function defineIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

/** A `point` column that reads and writes `Coordinates`. */
export function definePointColumn(attributeName: string): ModelAttributeColumnOptions {
  return {
    type: 'point',
    get(): Coordinates | null {
      const value: PostgresPoint | string | null | undefined = this.getDataValue(attributeName);
      if (!value) return null;
      if (typeof value !== 'string') return fromPostgresPoint(value);
      const [lng, lat] = value.split(',');
      return { lat: Number(lat), lng: Number(lng) };
    },
    set(coordinates: Coordinates | null) {
      this.setDataValue(attributeName, coordinates && `${coordinates.lng},${coordinates.lat}`);
    },
  };
}

/** A `numeric` column that reads as a number; `pg` returns it as a string. */
export function defineDecimalColumn(attributeName: string): ModelAttributeColumnOptions {
  return {
    type: DataTypes.DECIMAL,
    get(): number | null {
      const value: string | number | null | undefined = this.getDataValue(attributeName);
      return value === null || value === undefined ? null : Number(value);
    },
  };
}
