import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

/** A row that summarizes settings, and opens them in a sheet. Each change applies at once. */
export function SheetRow({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Row title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet} footer={<Button label={t('common.done')} onPress={closeSheet} />}>
          {children}
        </Sheet>
      )}
    </>
  );
}
