/** The real sheet needs layout and animation frames, so under Jest it would never open or close. */
import { useImperativeHandle, type ComponentType, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, TextInput, View } from 'react-native';

interface BottomSheetProps {
  ref: Ref<{ close: () => void }>;
  children: ReactNode;
  handleComponent: ComponentType;
  footerComponent?: ComponentType;
  onClose: () => void;
}

export default function BottomSheet({
  ref,
  children,
  handleComponent: Handle,
  footerComponent: Footer,
  onClose,
}: BottomSheetProps) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return (
    <View>
      <Handle />
      {children}
      {Footer && <Footer />}
    </View>
  );
}

export const BottomSheetFlatList = FlatList;
export const BottomSheetFooter = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
