import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Refusal } from '@/domain/commands/result';
import { accountRestrictionSchema, personRestrictionSchema } from '@/domain/restrictions/commands';
import { useCommand } from '@/hooks/data/use-command';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useUpload } from '@/hooks/media/use-upload';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import type { PickedFile } from '@/services/file-picker/file-picker';

const restrictionFormSchema = z.discriminatedUnion('kind', [
  accountRestrictionSchema.extend({ kind: z.literal('account') }),
  personRestrictionSchema.extend({ kind: z.literal('person'), photo: z.custom<PickedFile>(Boolean, 'photoRequired') }),
]);

export type RestrictionValues = z.infer<typeof restrictionFormSchema>;
export type RestrictionControl = Control<RestrictionValues, unknown, RestrictionValues>;

interface RestrictionForm {
  form: UseFormReturn<RestrictionValues, unknown, RestrictionValues>;
  /** Resolves true when the restriction is saved. */
  saveRestriction(values: RestrictionValues): Promise<boolean>;
  refusal: Refusal | null;
}

export function useRestrictionForm(): RestrictionForm {
  const users = useGateCollection('users');
  const upload = useUpload('photo');
  const accountCommand = useCommand('restrictAccount');
  const personCommand = useCommand('restrictPerson');

  const isSuccessorMissing = (values: RestrictionValues): boolean =>
    values.kind === 'account' && users.get(values.userId)?.role === 'master' && values.successorId === null;
  const schema = restrictionFormSchema.refine((values) => !isSuccessorMissing(values), {
    path: ['successorId'],
    error: 'required',
  });
  // Has the fields of both kinds, so that switching the kind keeps the input.
  const defaultValues = { studentIds: [], note: '', userId: '', successorId: null, name: '' };
  const form = useSchemaForm(schema, { ...defaultValues, kind: 'account' });

  async function saveRestriction(values: RestrictionValues): Promise<boolean> {
    const { studentIds, note } = values;
    if (values.kind === 'account') {
      const { userId, successorId } = values;
      return (await accountCommand.runCommand({ studentIds, note, userId, successorId })).isAccepted;
    }
    const uploadResult = await upload.uploadFile(values.photo.bytes);
    if (!uploadResult.isAccepted) return false;
    const input = { studentIds, note, name: values.name, photoUrl: uploadResult.output };
    return (await personCommand.runCommand(input)).isAccepted;
  }

  const personRefusal = upload.refusal ?? personCommand.refusal;
  return {
    form,
    saveRestriction,
    refusal: form.getValues('kind') === 'account' ? accountCommand.refusal : personRefusal,
  };
}
