import { OpenAPIHono, type z } from '@hono/zod-openapi';
import { ValidationError } from '../errors/AppError.js';
import type { AppEnvironment } from '../middleware/environment.js';
import { ImageUploadSchema } from '../schemas/account.js';
import { ErrorSchema } from '../schemas/common.js';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

function describeJson<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export const ERROR_RESPONSE = describeJson('Refusal or failure', ErrorSchema);

export const IMAGE_UPLOAD_BODY = {
  required: true,
  content: { 'multipart/form-data': { schema: ImageUploadSchema } },
};

/** Without `required`, a request with no body would skip validation. */
export function defineJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { ...describeJson('Request', schema), required: true };
}

export function defineJsonResponses<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema>; default: typeof ERROR_RESPONSE } {
  return { 200: describeJson('Success', schema), default: ERROR_RESPONSE };
}

export function createRouter(): OpenAPIHono<AppEnvironment> {
  return new OpenAPIHono<AppEnvironment>({
    defaultHook(result) {
      const issue = result.success ? undefined : result.error.issues[0];
      if (!issue) return;
      const field = issue.path.join('.') || result.target;
      throw new ValidationError('invalid_request', `${field}: ${issue.message}`, { field });
    },
  });
}
