import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export const IMAGE_KINDS = ['photo', 'licence', 'ine', 'registration', 'insurance'] as const;

export type ImageKind = (typeof IMAGE_KINDS)[number];

export interface Image extends Row<Image> {
  id: CreationOptional<string>;
  ownerId: string;
  kind: ImageKind;
  /** JPEG without metadata. */
  content: Buffer;
  createdAt: Date;
}

export function defineImage(sequelize: Sequelize): ModelStatic<Image> {
  return sequelize.define<Image>(
    'Image',
    {
      id: defineIdColumn(),
      ownerId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      content: DataTypes.BLOB,
      createdAt: DataTypes.DATE,
    },
    { tableName: 'images' },
  );
}
