import { z } from 'zod';
import { emailSchema } from '@/domain/database/fields';

export const signInFormSchema = z.object({ email: emailSchema, password: z.string().min(1, 'required') });
