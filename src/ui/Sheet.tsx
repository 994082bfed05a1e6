import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '../theme/tokens';

import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';
import { useAndroidBackButton, useCloseOverlay } from './overlays';
import { OverlayTitle } from './OverlayTitle';

interface SheetProps {
  title: string;
  children?: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces `children` with a `BottomSheetFlatList`, in a sheet of fixed height. */
  list?: ReactNode;
  /** Runs instead of dismissing, for a sheet with unsaved input. It also turns off drag to close. */
  onDismissAttempt?: () => void;
}

const LIST_SNAP_POINTS = ['85%'];
const ANIMATION_CONFIG = { duration: motion.shortMs };

/** The library takes its slots as component types, which remount whenever their identity changes. */
const SlotContext = createContext<{ header?: ReactNode; footer?: ReactNode; dismiss?: () => void }>(
  {},
);

function HeaderSlot(): ReactNode {
  return use(SlotContext).header;
}

function FooterSlot(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(SlotContext).footer}</BottomSheetFooter>;
}

function BackdropSlot({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <Pressable focusable={false} onPress={use(SlotContext).dismiss} style={commonStyles.fill} />
    </Animated.View>
  );
}

/** A bottom sheet as tall as its content. Show it with `useShowOverlay`. */
export function Sheet({
  title,
  children,
  footer,
  list,
  onDismissAttempt,
}: SheetProps): ReactElement {
  const closeOverlay = useCloseOverlay();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const dismiss = onDismissAttempt ?? (() => sheetRef.current?.close());
  useAndroidBackButton(dismiss);

  const topInset = insets.top + spacing.sm;
  const bottomInset = Math.max(insets.bottom, spacing.md);
  const sideMargin = Math.max(insets.left, insets.right, (width - sizes.maxContentWidth) / 2);
  const slots = {
    dismiss,
    header: <SheetHeader title={title} onClose={dismiss} />,
    footer: (
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        {footer}
        <View style={{ height: bottomInset }} />
      </View>
    ),
  };

  return (
    <SlotContext value={slots}>
      <View collapsable={false} onAccessibilityEscape={dismiss} style={commonStyles.fill}>
        {/* The library reads the screen's height once, so a rotation needs a new instance. */}
        <BottomSheet
          key={width}
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={title}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={!onDismissAttempt}
          enableDynamicSizing={!list}
          snapPoints={list ? LIST_SNAP_POINTS : undefined}
          maxDynamicContentSize={height - topInset}
          topInset={topInset}
          keyboardBlurBehavior="restore"
          style={{ marginHorizontal: sideMargin }}
          backgroundComponent={SheetBackground}
          backdropComponent={BackdropSlot}
          handleComponent={HeaderSlot}
          footerComponent={footer ? FooterSlot : undefined}
          onClose={closeOverlay}
        >
          {list ?? (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.content}>{children}</View>
              <View style={{ height: footer ? footerHeight : bottomInset }} />
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </SlotContext>
  );
}

/** Replaces the library's background, which screen readers announce as an adjustable control. */
function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, commonStyles.card, styles.background]} />;
}

function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={commonStyles.spacedRow}>
        <OverlayTitle isCompact title={title} />
        <IconButton icon="close" label="Close" color={colors.secondaryText} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderRadius: radii.sheet, bottom: -radii.sheet, pointerEvents: 'none' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    marginHorizontal: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg - 1,
    backgroundColor: colors.surface,
  },
});
