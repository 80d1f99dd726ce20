import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { LoadableView } from '@/components/ui/loadable-view';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { Refusal } from '@/domain/commands/result';
import { createReadyLoadable, type Loadable } from '@/utils/loadable';

export interface FormContainerProps {
  title: string;
  formState: { isDirty: boolean; isSubmitting: boolean; errors: object };
  refusal: Refusal | null;
  onSubmit(): void;
  children: ReactNode;
}

interface FormScreenProps extends FormContainerProps {
  submitLabel?: string;
  /** The records that the fields need. Its state replaces the fields and the button until it is ready. */
  prerequisite?: Loadable<unknown>;
}

/** A form with a Save button, which asks before its input is discarded. */
export function FormScreen({
  title,
  formState,
  refusal,
  submitLabel,
  prerequisite = createReadyLoadable(null),
  onSubmit,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, errors } = formState;
  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <Notice tone="warning" message={t('school.checkFields')} />
      ) : (
        <RefusalNotice refusal={refusal} />
      )}
      <Button label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );
  return (
    <Screen title={title} footer={prerequisite.status === 'ready' && footer}>
      <LoadableView loadable={prerequisite}>{() => children}</LoadableView>
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />
    </Screen>
  );
}
