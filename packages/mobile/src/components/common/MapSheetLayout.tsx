// A full-screen map with floating controls on top and a draggable sheet below.
import BottomSheet, {
  BottomSheetFlatList,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { createStyles, floatingShadow, radii, spacing } from '../../theme';
import { IsInSheetContext } from './IsInSheetContext';
import { ThemedMap, type ThemedMapProps } from './ThemedMap';
import { Touchable } from './Touchable';

interface SheetList<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  footer: ReactNode;
}

interface MapSheetLayoutProps<Item> {
  map: Omit<ThemedMapProps, 'edgePadding'>;
  /** Floats over the map under the status bar. The expanded sheet stops below it. */
  overlay: ReactNode;
  /** The overlay is one button in a corner, so the camera may use the space beside it. */
  hasCornerOverlay?: boolean;
  /** A change returns the sheet to its middle position and its content to the top. */
  contentKey?: string;
  /** The share of the height that the sheet covers in its middle position. */
  middleHeightRatio?: number;
  /** Stays at the top of the sheet, except with large text, where it would leave no room. */
  header?: ReactNode;
  /** A virtualized list below `children`. */
  list?: SheetList<Item>;
  children: ReactNode;
}

const COLLAPSED_HEIGHT_RATIO = 0.2;
const MIDDLE_INDEX = 1;
const EXPANDED_INDEX = 2;

/** The library's own background announces itself as a slider, in English. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.sheet]} />;
}

export function MapSheetLayout<Item extends { id: string }>({
  map,
  overlay,
  hasCornerOverlay,
  contentKey,
  middleHeightRatio = 0.5,
  header,
  list,
  children,
}: MapSheetLayoutProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isLargeText = useIsLargeText();
  const sheetRef = useRef<BottomSheet>(null);
  const [height, setHeight] = useState(
    useWindowDimensions().height - (tabBarHeight ?? 0)
  );
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [sheetIndex, setSheetIndex] = useState(MIDDLE_INDEX);

  const overlayTop = insets.top + spacing.sm;
  const overlayBottom = overlayTop + overlayHeight + spacing.sm;
  const collapsedHeight = Math.round(height * COLLAPSED_HEIGHT_RATIO);
  const expandedHeight = height - overlayBottom;
  const middleHeight = Math.round(
    Math.min(height * middleHeightRatio, expandedHeight - spacing.xxl)
  );
  const snapPoints = useMemo(
    () => [collapsedHeight, middleHeight, expandedHeight],
    [collapsedHeight, middleHeight, expandedHeight]
  );
  // The expanded sheet hides the map, so the camera stays where the middle position put it.
  const coveredHeight = sheetIndex === 0 ? collapsedHeight : middleHeight;
  const coveredTop = hasCornerOverlay ? insets.top : overlayBottom;
  const edgePadding = useMemo(
    () => ({ top: coveredTop, bottom: coveredHeight }),
    [coveredTop, coveredHeight]
  );

  useEffect(() => {
    sheetRef.current?.snapToIndex(MIDDLE_INDEX);
  }, [contentKey]);

  const isExpanded = sheetIndex === EXPANDED_INDEX;
  const renderHandle = useCallback(
    () => (
      <Touchable
        role="button"
        aria-label={t(
          isExpanded ? 'common.collapseSheet' : 'common.expandSheet'
        )}
        hitSlop={spacing.md}
        onPress={() =>
          sheetRef.current?.snapToIndex(
            isExpanded ? MIDDLE_INDEX : EXPANDED_INDEX
          )
        }
        style={styles.handle}
      >
        <View style={styles.handleIndicator} />
      </Touchable>
    ),
    [isExpanded, styles, t]
  );

  const headerView = !!header && <View style={styles.header}>{header}</View>;
  const paddingBottom =
    spacing.xl + (tabBarHeight === undefined ? insets.bottom : 0);
  const contentView = (
    <>
      {isLargeText && headerView}
      <View style={[styles.content, !list && { paddingBottom }]}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </>
  );
  return (
    <View
      style={styles.screen}
      // A hidden tab reports a height of 0.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)
      }
    >
      <View style={StyleSheet.absoluteFill}>
        <ThemedMap {...map} edgePadding={edgePadding} />
      </View>
      <View
        style={[styles.overlay, { top: overlayTop }]}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 &&
          setOverlayHeight(nativeEvent.layout.height)
        }
      >
        {overlay}
      </View>
      <BottomSheet
        ref={sheetRef}
        index={MIDDLE_INDEX}
        snapPoints={snapPoints}
        onChange={setSheetIndex}
        // An accessible sheet would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        // Leaves horizontal drags to the chip rows inside the sheet.
        activeOffsetY={[-spacing.sm, spacing.sm]}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
      >
        {!isLargeText && headerView}
        {list ? (
          <BottomSheetFlatList
            key={contentKey}
            data={list.items}
            renderItem={({ item }) => (
              <View style={[styles.content, styles.listItem]}>
                {list.renderItem(item)}
              </View>
            )}
            ListHeaderComponent={contentView}
            ListFooterComponent={
              <View style={[styles.content, { paddingBottom }]}>
                {list.footer}
              </View>
            }
          />
        ) : (
          <BottomSheetScrollView
            key={contentKey}
            keyboardShouldPersistTaps="handled"
          >
            {contentView}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.secondaryBackground,
  },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  sheet: {
    pointerEvents: 'none',
    borderRadius: radii.xl,
    backgroundColor: colors.background,
    ...floatingShadow,
  },
  handle: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handleIndicator: {
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.strongBorder,
  },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  listItem: { paddingBottom: spacing.sm },
}));
