import { DataTypes, type CreationOptional, type ModelStatic, type Sequelize } from 'sequelize';
import { defineIdColumn, type Row } from './columns.js';

export interface ChatMessage extends Row<ChatMessage> {
  id: CreationOptional<string>;
  tripId: string;
  senderId: string;
  text: string;
  createdAt: Date;
  readAt: Date | null;
}

export function defineChatMessage(sequelize: Sequelize): ModelStatic<ChatMessage> {
  return sequelize.define<ChatMessage>(
    'ChatMessage',
    {
      id: defineIdColumn(),
      tripId: DataTypes.UUID,
      senderId: DataTypes.UUID,
      text: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      readAt: DataTypes.DATE,
    },
    { tableName: 'chat_messages' },
  );
}
