import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRow } from '@/components/school/sheet-row';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

/** A row that summarizes settings, and opens them in a sheet. Each change applies at once. */
export function SettingsRow({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetRow title={title} subtitle={subtitle}>
      {(closeSheet) => (
        <Sheet title={title} onClose={closeSheet} footer={<Button label={t('common.done')} onPress={closeSheet} />}>
          {children}
        </Sheet>
      )}
    </SheetRow>
  );
}
