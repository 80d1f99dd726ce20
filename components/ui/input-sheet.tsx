import { type ReactNode, useEffect, useState } from 'react';
import { registerOpenForm } from '@/stores/open-forms';
import { DiscardSheet } from './discard-sheet';
import { Sheet, type SheetProps } from './sheet';

interface InputSheetProps extends Omit<SheetProps, 'hasUnsavedInput'> {
  isDirty: boolean;
}

/** A `Sheet` whose close button and Android back action ask before they discard its input. */
export function InputSheet({ isDirty, onClose, ...props }: InputSheetProps): ReactNode {
  const [isDiscarding, setIsDiscarding] = useState(false);

  useEffect(registerOpenForm, []);

  return (
    <>
      <Sheet {...props} hasUnsavedInput={isDirty} onClose={isDirty ? () => setIsDiscarding(true) : onClose} />
      {isDiscarding && <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
