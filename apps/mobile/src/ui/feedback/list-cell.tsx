import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList throws when a layout event reaches the handler of a row that a shorter list has since removed. */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
