import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
      accessibilityHint="Closes this sheet"
    />
  );
}

/** Screen readers stop at the library's background and handle, as sliders that do nothing. */
export function SheetBackground(): ReactElement {
  return (
    <View
      position="absolute"
      inset={0}
      borderTopLeftRadius="xl"
      borderTopRightRadius="xl"
      backgroundColor="surface"
    />
  );
}

export function SheetHandle(): ReactElement {
  return (
    <View alignItems="center" padding={10}>
      <View width={36} height={4} borderRadius="full" backgroundColor="control" />
    </View>
  );
}
