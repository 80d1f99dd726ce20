import type { ReactNode } from 'react';
import { DocumentForm } from '@/components/documents/admin/document-form';

export default function NewDocumentScreen(): ReactNode {
  return <DocumentForm document={null} hasResponses={false} />;
}
