import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws the sheets of `children` above them, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={sheetCount > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

export function useSheetRegistration(): void {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}
