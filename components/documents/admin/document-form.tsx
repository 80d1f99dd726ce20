import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectedFilePreview } from '@/components/documents/files/selected-file-preview';
import { ReadDocumentRow } from '@/components/documents/read-document-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CheckboxRow, SwitchRow } from '@/components/ui/choice-rows';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Field } from '@/components/ui/field';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { MultiSelectField } from '@/components/ui/select-field';
import { UploadStatus } from '@/components/ui/upload-status';
import { type DocumentFields, documentFieldsSchema, type SchoolDocument } from '@/domain/documents/document';
import { useDocumentSave } from '@/hooks/documents/use-document-save';
import { useFileSelection } from '@/hooks/documents/use-file-selection';
import { usePdfReader } from '@/hooks/documents/use-pdf-reader';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSortedByName } from '@/hooks/school/use-school-records';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';

const NEW_DOCUMENT_FIELDS: DocumentFields = { title: '', groupIds: [], requiresSignature: false, isOpen: true };

interface DocumentFormProps {
  /** Null publishes a new document. */
  document: SchoolDocument | null;
  hasResponses: boolean;
}

export function DocumentForm({ document, hasResponses }: DocumentFormProps): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const groups = useSortedByName(useGateCollection('groups'));
  const reader = usePdfReader();
  // The file stays outside the form state, which would compare and copy its bytes.
  const selection = useFileSelection('document');
  const { saveDocument, progress, refusal } = useDocumentSave(document);
  const { control, handleSubmit, formState } = useSchemaForm(documentFieldsSchema, document ?? NEW_DOCUMENT_FIELDS);
  const { isDirty, isSubmitted, isSubmitting } = formState;
  const hasPdf = document !== null || selection.file !== null;

  const submitForm = handleSubmit(async (fields) => {
    if (!(await saveDocument(fields, selection.file?.bytes ?? null))) return;
    showToast(t(document ? 'common.saved' : 'documents.form.published'));
    closeForm();
  });

  const footer = (
    <>
      <UploadStatus progress={progress} refusal={refusal} />
      <Button
        label={t(document ? 'common.save' : 'documents.form.publish')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t(document ? 'documents.admin.edit' : 'documents.admin.create')} footer={footer}>
      {hasResponses && <Notice tone="accent" icon="lock-closed" message={t('documents.form.frozen')} />}
      <Card>
        <FormTextField control={control} name="title" label={t('documents.form.title')} returnKeyType="done" />
        <Field
          label={t('documents.form.pdf')}
          hint={hasResponses ? undefined : t('documents.form.pdfHint')}
          error={isSubmitted && !hasPdf ? t('validation.fileRequired') : undefined}
        >
          {document && !selection.file && <ReadDocumentRow document={document} groups={[]} reader={reader} />}
          <SelectedFilePreview selection={selection} isDisabled={isSubmitting} />
          {!hasResponses && (
            <Button
              variant="secondary"
              icon="document-attach-outline"
              label={t(hasPdf ? 'documents.form.replacePdf' : 'documents.form.choosePdf')}
              isDisabled={isSubmitting}
              onPress={() => selection.pickFile('files')}
            />
          )}
        </Field>
      </Card>
      <FormField control={control} name="groupIds">
        {(field) => (
          <Card>
            <MultiSelectField
              {...field}
              label={t('documents.form.groups')}
              options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            />
            <CheckboxRow
              icon="school-outline"
              title={t('documents.form.selectAllGroups')}
              isChecked={groups.length > 0 && groups.every(({ id }) => field.value.includes(id))}
              onChange={(isChecked) => field.onChange(isChecked ? groups.map(({ id }) => id) : [])}
            />
          </Card>
        )}
      </FormField>
      <FormField control={control} name="requiresSignature">
        {({ value, onChange }) => (
          <SwitchRow
            icon="create-outline"
            title={t('documents.form.requiresSignature')}
            subtitle={t('documents.form.requiresSignatureHint')}
            isChecked={value}
            isDisabled={hasResponses}
            onChange={onChange}
          />
        )}
      </FormField>
      {document && (
        <FormField control={control} name="isOpen">
          {({ value, onChange }) => (
            <SwitchRow
              icon="mail-open-outline"
              title={t('documents.form.isOpen')}
              subtitle={t('documents.form.isOpenHint')}
              isChecked={value}
              onChange={onChange}
            />
          )}
        </FormField>
      )}
      <DiscardGuard hasUnsavedInput={(isDirty || selection.file !== null) && !isSubmitting} />
    </Screen>
  );
}
