import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Confirmation, ConfirmationContext } from '../../context/ConfirmationContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Hosts the app's bottom sheets, including the one behind `useConfirmation`. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);

  function requestConfirmation(request: Confirmation): Promise<boolean> {
    return new Promise((resolve) => setConfirmation({ ...request, resolve }));
  }

  function closeConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <BottomSheetModalProvider>
        {children}
        {confirmation && (
          <Sheet title={confirmation.title} onClose={() => closeConfirmation(false)}>
            <Text color="secondaryText">{confirmation.message}</Text>
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeConfirmation(true)}
            />
            <Button
              label={confirmation.cancelLabel ?? t('cancel')}
              variant="neutral"
              onPress={() => closeConfirmation(false)}
            />
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </ConfirmationContext>
  );
}
