import { type ComponentProps, createContext, type ReactNode, useContext } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { useMovedKeys } from '@/hooks/gate/use-moved-keys';

const HasRowMovedContext = createContext(false);

/** A `List` whose rows other gates can add and remove, and which has a one-tap action on each row. */
export function LiveList<T>({ renderItem, ...props }: ComponentProps<typeof List<T>>): ReactNode {
  const movedKeys = useMovedKeys(props.items, props.getKey);
  return (
    <List
      {...props}
      renderItem={(item) => (
        <HasRowMovedContext value={movedKeys.has(props.getKey(item))}>{renderItem(item)}</HasRowMovedContext>
      )}
    />
  );
}

/** Is disabled just after its `LiveList` row moves, because a tap at that time was meant for another student. */
export function LiveRowButton({ isDisabled, ...props }: ButtonProps): ReactNode {
  const hasRowMoved = useContext(HasRowMovedContext);
  return <Button {...props} isDisabled={isDisabled || hasRowMoved} />;
}
