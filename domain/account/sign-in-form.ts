import { z } from 'zod';
import { emailSchema, passwordSchema } from '@/domain/database/fields';

export const currentPasswordFormSchema = z.object({ password: z.string().min(1, 'required') });
export const signInFormSchema = currentPasswordFormSchema.extend({ email: emailSchema });
export const changePasswordFormSchema = currentPasswordFormSchema.extend({ newPassword: passwordSchema });
