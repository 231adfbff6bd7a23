import { z } from '@hono/zod-openapi';
import { RULES } from '../config/rules.js';
import { AccountSchema } from './account.js';

const PhoneInputSchema = z.string().max(40).describe('A Mexican number in any usual spelling.');

export const CodeRequestSchema = z.object({ phone: PhoneInputSchema });
export const CodeSentSchema = z.object({
  phone: z.string().describe('E.164.'),
  resendAfterSeconds: z.int(),
});
export const CodeVerificationSchema = z.object({
  phone: PhoneInputSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d+$/)
    .length(RULES.signInCodeLength),
});
export const SignInSchema = z.object({ token: z.string(), account: AccountSchema });

export type CodeSent = z.infer<typeof CodeSentSchema>;
export type SignIn = z.infer<typeof SignInSchema>;
