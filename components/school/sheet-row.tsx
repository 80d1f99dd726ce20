import { type ReactNode, useState } from 'react';
import { Row, type RowProps } from '@/components/ui/row';

interface SheetRowProps extends Pick<RowProps, 'icon' | 'title' | 'subtitle'> {
  children(closeSheet: () => void): ReactNode;
}

/** A row that opens the sheet that `children` returns. */
export function SheetRow({ children, ...row }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
