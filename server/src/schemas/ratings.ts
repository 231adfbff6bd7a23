import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { allowNull, createTextSchema, TimestampSchema } from './common.js';

export const NewRatingSchema = z.object({
  stars: z.int().min(1).max(5),
  comment: createTextSchema(RULES.maxRatingCommentLength, 0).optional(),
});

export const RatingSchema = z
  .object({
    tripId: z.uuid(),
    stars: z.int(),
    comment: z.string().nullable(),
    createdAt: TimestampSchema,
  })
  .openapi('Rating');

export const TripRatingsSchema = z
  .object({
    canRate: z.boolean(),
    closesAt: TimestampSchema.nullable().describe('Null unless the rating window is open.'),
    given: allowNull(RatingSchema),
    received: allowNull(RatingSchema).describe(
      'Null until both parties have rated or the rating window has closed.',
    ),
  })
  .openapi('TripRatings');

export type NewRating = z.infer<typeof NewRatingSchema>;
export type RatingView = z.infer<typeof RatingSchema>;
export type TripRatings = z.infer<typeof TripRatingsSchema>;
