import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { CodeText } from '@/components/ui/code-text';
import { CopyButton } from '@/components/ui/copy-button';
import { Text } from '@/components/ui/text';
import { formatCode } from '@/domain/codes/code';

export function RegistrationCodeCard({ label, code }: { label: string; code: string }): ReactNode {
  const formattedCode = formatCode(code);

  return (
    <Card borderColor="accent">
      <Text variant="section" color="muted" isCentered>
        {label}
      </Text>
      <CodeText code={formattedCode} />
      <CopyButton text={formattedCode} />
    </Card>
  );
}
