import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadDocumentRow } from '@/components/documents/read-document-row';
import { Button, type ButtonProps } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { RefusalNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { confirmationFormSchema } from '@/domain/documents/commands';
import { getConfirmationState } from '@/domain/documents/confirmation';
import { SECOND_MS } from '@/domain/time/duration';
import { useDocumentAnswer } from '@/hooks/documents/use-document-answer';
import type { FamilyDocument } from '@/hooks/documents/use-family-document';
import { useFamilyGroups } from '@/hooks/documents/use-family-documents';
import { usePdfReader } from '@/hooks/documents/use-pdf-reader';
import { useNow } from '@/hooks/time/use-now';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';
import { ConfirmationCard } from './confirmation-card';
import { SignaturePad, type SignaturePadHandle } from './signature-pad';

/** Leads the master through a pending document: read it, get the code, then sign and accept. */
export function AnswerScreen({ document, confirmation }: Pick<FamilyDocument, 'document' | 'confirmation'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const groups = useFamilyGroups();
  const reader = usePdfReader();
  const now = useNow(SECOND_MS);
  const getRefusalText = useRefusalText();
  const { sendCode, acceptDocument, isSendingCode, refusal } = useDocumentAnswer(document.id);
  const { control, handleSubmit, formState, reset } = useSchemaForm(confirmationFormSchema, { code: '' });
  const { isSubmitted, isSubmitting } = formState;
  const signaturePad = useRef<SignaturePadHandle>(null);
  const [isSigned, setIsSigned] = useState(false);

  const state = getConfirmationState(confirmation, now);
  // A code is only requested after reading, so an earlier code for this PDF also counts.
  const isRead = reader.hasLoaded || confirmation?.pdfSha256 === document.pdfSha256;
  const isSignatureMissing = document.requiresSignature && !isSigned;
  const wrongCodeError = refusal?.reason === 'confirmationCodeWrong' ? getRefusalText(refusal) : undefined;

  async function requestCode(): Promise<void> {
    if (!(await sendCode())) return;
    reset();
    showToast(t('documents.code.sent'));
  }

  async function submitAnswer({ code }: { code: string }): Promise<void> {
    if (isSignatureMissing) return;
    const signaturePng = (await signaturePad.current?.exportPng()) ?? null;
    if (await acceptDocument(code, signaturePng)) showToast(t('documents.moved'));
  }

  function getMainAction(): ButtonProps {
    if (!isRead) return { label: t('documents.read'), icon: 'book-outline', onPress: reader.openReader };
    if (state === 'codeSent') {
      const label = t(document.requiresSignature ? 'documents.acceptAndSign' : 'documents.accept');
      return { label, isLoading: isSubmitting, onPress: () => handleSubmit(submitAnswer)() };
    }
    return {
      label: t('documents.code.send'),
      icon: state === 'locked' ? 'lock-closed' : 'notifications-outline',
      isDisabled: state === 'locked',
      isLoading: isSendingCode,
      onPress: requestCode,
    };
  }

  // The in-app list has the code when the system's notifications are turned off.
  const notificationsButton = state === 'codeSent' && (
    <IconButton
      icon="notifications-outline"
      label={t('documents.code.openNotifications')}
      onPress={() => router.navigate('/notifications')}
    />
  );
  const footer = (
    <>
      <RefusalNotice refusal={wrongCodeError ? null : refusal} />
      <Button {...getMainAction()} />
    </>
  );

  return (
    <Screen title={document.title} action={notificationsButton} footer={footer}>
      <ReadDocumentRow document={document} groups={groups} reader={reader} isChecked={isRead} />
      <FormField control={control} name="code">
        {(field) => (
          <ConfirmationCard
            {...field}
            error={field.error ?? wrongCodeError}
            confirmation={confirmation}
            state={state}
            now={now}
            isSendingCode={isSendingCode}
            onSendCode={requestCode}
          />
        )}
      </FormField>
      {document.requiresSignature && (
        <SignaturePad
          ref={signaturePad}
          signerName={user.name}
          error={isSubmitted && isSignatureMissing ? t('reasons.signatureRequired') : undefined}
          onSignedChange={setIsSigned}
        />
      )}
      <DiscardGuard hasUnsavedInput={isSigned && !isSubmitting} />
    </Screen>
  );
}
