import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { colorHexSchema, idSchema, timeOfDaySchema } from '@/domain/database/fields';

export const exitScheduleSchema = z.object({ id: idSchema, time: timeOfDaySchema, colorHex: colorHexSchema });
export type ExitSchedule = z.infer<typeof exitScheduleSchema>;
export const exitSchedulesCollection = defineCollection('exitSchedules', exitScheduleSchema);
