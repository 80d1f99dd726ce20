import { router } from 'expo-router';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { carpoolSchema } from '@/domain/authorizations/commands';
import { getDefaultValidity } from '@/domain/authorizations/validity';
import type { CommandInput, ParsedCommandInput } from '@/domain/commands/command-table';
import type { Refusal } from '@/domain/commands/result';
import { useCommand } from '@/hooks/data/use-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';
import { useValiditySchema } from './use-validity-schema';

interface CarpoolForm {
  form: UseFormReturn<CommandInput<'createCarpool'>, unknown, ParsedCommandInput<'createCarpool'>>;
  /** The first step: finds the name that belongs to the credential id. */
  lookUpHolder(): void;
  lookupRefusal: Refusal | null;
  /** The second step, from the lookup until it is confirmed or closed. */
  confirmation: { name: string; refusal: Refusal | null; onConfirm(): void; onClose(): void } | null;
}

export function useCarpoolForm(initialStudentIds: string[]): CarpoolForm {
  const { t } = useTranslation();
  const replaceScreen = useMountedCallback(router.replace);
  const { school } = useAccount();
  const lookup = useCommand('lookUpCarpoolHolder');
  const creation = useCommand('createCarpool');
  const [holder, setHolder] = useState<{ name: string; credentialId: string } | null>(null);
  const form = useSchemaForm(carpoolSchema.extend({ validity: useValiditySchema() }), {
    credentialId: '',
    studentIds: initialStudentIds,
    validity: getDefaultValidity(school),
  });

  const lookUpHolder = form.handleSubmit(async ({ credentialId }) => {
    const result = await lookup.runCommand({ credentialId });
    if (result.isAccepted) setHolder({ name: result.output.name, credentialId });
  });

  const confirmation = holder && {
    name: holder.name,
    refusal: creation.refusal,
    onClose: () => setHolder(null),
    onConfirm: form.handleSubmit(
      async (values) => {
        // Uses the id that was looked up, because the field may have changed during the lookup.
        const result = await creation.runCommand({ ...values, credentialId: holder.credentialId });
        if (!result.isAccepted) return;
        showToast(t('authorizations.carpool.created', { name: holder.name }));
        replaceScreen(`/codes/${result.output.authorizationId}`);
      },
      () => setHolder(null),
    ),
  };

  return { form, lookUpHolder, lookupRefusal: lookup.refusal, confirmation };
}
