import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export const DOCUMENT_KINDS = ['licence', 'ine', 'registration', 'insurance'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** A draft is an uploaded document that is not part of a submitted application yet. */
export type ImageKind = 'photo' | DocumentKind | `draft_${DocumentKind}`;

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
