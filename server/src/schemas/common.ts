import { z } from '@hono/zod-openapi';
import { ERROR_CODES } from '../errors/codes/index.js';

/** Control characters other than tab and line breaks, and lone surrogates. */
const UNSTORABLE_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Free text: trimmed, in NFC, and free of characters that PostgreSQL cannot store. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .normalize()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains a control character');
}

/** Use this for named schemas: `.nullable()` would make the shared component itself nullable. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<[Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}

export const TimestampSchema = z.iso.datetime();
export const IdParamsSchema = z.object({ id: z.uuid().toLowerCase() });
export const EmptySchema = z.object({}).openapi('Empty');

export const CoordinatesSchema = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
  .openapi('Coordinates');

export const CoordinatesQuerySchema = z.object({
  lat: z.coerce
    .number()
    .min(-90)
    .max(90)
    .openapi({ type: 'number', param: { required: true } }),
  lng: z.coerce
    .number()
    .min(-180)
    .max(180)
    .openapi({ type: 'number', param: { required: true } }),
});

export const PageQuerySchema = z.object({
  cursor: z.uuid().optional().describe('The `nextCursor` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(100).default(20).openapi({ type: 'integer' }),
});

export type PageQuery = z.infer<typeof PageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodUUID> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.uuid().nullable() });
}

/** Builds a page from a query that asked for `limit + 1` rows. */
export function createPage<Item extends { id: string }>(rows: Item[], limit: number): Page<Item> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export const ErrorSchema = z
  .object({
    code: z.enum(ERROR_CODES).openapi('ErrorCode'),
    message: z.string().describe('Technical English, for logs.'),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .openapi('Error');
