export const sql = `
ALTER TABLE chat_messages ADD COLUMN sequence bigint GENERATED ALWAYS AS IDENTITY;
`;
