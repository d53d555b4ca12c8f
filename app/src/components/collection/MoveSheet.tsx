import {type ReactNode, useState} from 'react';
import {LocationField} from '@/components/cards/LocationField';
import {Button} from '@/components/shared/Button';
import {Sheet} from '@/components/shared/Sheet';

interface Props {
  title: string;
  initial?: string;
  actionFor(location: string): string;
  isAllowed?(location: string): boolean;
  /** More controls, above the location. */
  children?: ReactNode;
  /** The sheet closes if this gives a receipt. */
  onMove(location: string): Promise<object | undefined>;
  onClose(): void;
}

/** Asks where some cards should go. */
export function MoveSheet({
  title,
  initial = '',
  actionFor,
  isAllowed,
  children,
  onMove,
  onClose,
}: Props) {
  const [location, setLocation] = useState(initial);
  const move = async () => (await onMove(location.trim())) && onClose();
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <LocationField value={location} onChange={setLocation} />
      <Button
        label={actionFor(location.trim())}
        disabled={isAllowed?.(location.trim()) === false}
        onPress={move}
      />
    </Sheet>
  );
}
