import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { requiredContext } from '../context';
import { OverlaysContext, type Overlays, type ToastRequest } from './context';

interface OpenSheet {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

interface Shown {
  sheets: OpenSheet[];
  toast: ToastRequest | null;
  setToast: (toast: null) => void;
}

const [ShownContext, useShown] = requiredContext<Shown>('OverlayView');
export { useShown };

/** Keeps the sheets and the toast that are open. An `OverlayView` somewhere inside draws them. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [overlays] = useState((): Overlays => {
    let lastId = 0;
    return {
      open: (render) =>
        new Promise((resolve) => {
          const id = ++lastId;
          const close: Parameters<typeof render>[0] = (result) => {
            setSheets((open) => open.filter((sheet) => sheet.id !== id));
            resolve(result);
          };
          const sheet = { id, content: render(close), dismiss: () => close(null) };
          Keyboard.dismiss();
          setToast(null);
          setSheets((open) => [...open, sheet]);
        }),
      toast: (message, options) => setToast({ message, ...options }),
    };
  });

  return (
    <OverlaysContext value={overlays}>
      <ShownContext value={{ sheets, toast, setToast }}>{children}</ShownContext>
    </OverlaysContext>
  );
}
