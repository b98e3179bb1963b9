import { Button } from './Button';
import { ErrorNote } from './Note';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Omit<SheetProps, 'footer'> {
  message?: string;
  /** Each button says what it does: "Keep my entry", "Delete entry". */
  keepTitle: string;
  confirmTitle: string;
  onConfirm(): void;
  busy?: boolean;
  error?: unknown;
}

/** Asks before something that can't be undone. */
export const ConfirmSheet = ({
  message,
  keepTitle,
  confirmTitle,
  onConfirm,
  busy,
  error,
  children,
  ...sheet
}: Props) => (
  <Sheet
    {...sheet}
    footer={
      <>
        <ErrorNote error={error} />
        <Button title={keepTitle} onPress={sheet.onClose} />
        <Button
          title={confirmTitle}
          variant="danger"
          busy={busy}
          onPress={onConfirm}
        />
      </>
    }
  >
    {message ? <Text variant="reading">{message}</Text> : null}
    {children}
  </Sheet>
);
