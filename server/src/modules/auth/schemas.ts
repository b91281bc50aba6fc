import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/limits.ts';
import { emailSchema, textSchema } from '../../http/schemas.ts';

export const userSchema = z
  .object({ id: z.string(), email: z.string(), displayName: z.string() })
  .meta({ id: 'User' });

export const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export const codeRequestSchema = z.object({ email: emailSchema });
export const verificationSchema = z.object({ email: emailSchema, code: z.string().trim().max(32) });

export const userPatchSchema = z.object({
  displayName: textSchema.trim().min(1).max(MAX_DISPLAY_NAME_LENGTH),
});
