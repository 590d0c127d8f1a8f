import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import InfoIcon from "lucide-react-native/icons/info";
import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactNode,
} from "react";
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { useRequiredContext } from "../useRequiredContext";
import { Icon } from "./Icon";
import { createThemedStyles } from "./theme";
import { ToastClearanceContext } from "./ToastClearance";
import { MAX_FONT_SCALE, radii, spacing, typography } from "./tokens";

// Clears the tab bar, or a StickyFooter with one button.
const MIN_BOTTOM_OFFSET = 84;
// Keeps a toast on the screen when large text makes the cleared control very tall.
const MAX_BOTTOM_OFFSET_FRACTION = 0.55;
// Clears the header of a full-screen layer.
const TOP_OFFSET = 88;
// An action that would leave the text less width goes below it.
const MIN_TITLE_WIDTH = 150;

interface ToastLayers {
  topLayerId: string | undefined;
  /** Returns a function that removes the layer. */
  addLayer: (layerId: string) => () => void;
}

const ToastLayersContext = createContext<ToastLayers | null>(null);

/** Shows toasts above `children`, or in the topmost modal layer while one is open. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const [clearances, setClearances] = useState<{ height: number }[]>([]);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const addLayer = useCallback((layerId: string) => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, []);
  const addClearance = useCallback((height: number) => {
    const clearance = { height };
    setClearances((items) => [...items, clearance]);
    return () =>
      setClearances((items) => items.filter((item) => item !== clearance));
  }, []);
  const clearedOffset = Math.max(
    MIN_BOTTOM_OFFSET,
    ...clearances.map(({ height }) => height + spacing.md - insets.bottom),
  );

  return (
    <ToastLayersContext value={{ topLayerId: layerIds.at(-1), addLayer }}>
      <ToastClearanceContext value={addClearance}>
        {children}
      </ToastClearanceContext>
      {layerIds.length === 0 && (
        <ThemedToaster
          edge="bottom"
          offset={Math.min(
            clearedOffset,
            windowHeight * MAX_BOTTOM_OFFSET_FRACTION,
          )}
        />
      )}
    </ToastLayersContext>
  );
}

/** Shows toasts at the top of a modal layer, where they cover no part of a short sheet. */
export function ToastHost(): ReactNode {
  const layerId = useId();
  const { topLayerId, addLayer } = useRequiredContext(
    ToastLayersContext,
    "ToastProvider",
  );
  useEffect(() => addLayer(layerId), [addLayer, layerId]);
  return (
    topLayerId === layerId && <ThemedToaster edge="top" offset={TOP_OFFSET} />
  );
}

/** Moves VoiceOver to the toasts. The library's own iOS overlay would also hide the rest of the app from it. */
function VoiceOverToastFrame({ children }: { children: ReactNode }): ReactNode {
  const frameRef = useRef<View>(null);
  useEffect(() => {
    if (frameRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(frameRef.current, "focus");
    }
  }, []);
  return (
    <View
      ref={frameRef}
      collapsable={false}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** `offset` is the distance from the safe area at `edge`. */
function ThemedToaster({
  edge,
  offset,
}: {
  edge: "top" | "bottom";
  offset: number;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <Toaster
      position={`${edge}-center`}
      offset={insets[edge] + offset}
      visibleToasts={2}
      ToasterOverlayWrapper={
        Platform.OS === "ios" ? VoiceOverToastFrame : undefined
      }
      swipeToDismissDirection="left"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <Icon icon={CircleCheckIcon} color="onInverse" />,
        error: <Icon icon={CircleAlertIcon} color="onInverse" />,
        info: <Icon icon={InfoIcon} color="onInverse" />,
      }}
      toastOptions={{
        style: styles.toast,
        textContainerStyle: styles.content,
        titleStyle: { ...styles.title, flexBasis: MIN_TITLE_WIDTH * fontScale },
        buttonsStyle: styles.actions,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionLabel,
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 56,
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.inverseSurface,
  },
  title: {
    ...typography.label,
    flexGrow: 1,
    fontWeight: "normal",
    color: colors.onInverse,
  },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  actions: { marginTop: 0 },
  action: {
    minHeight: 44,
    justifyContent: "center",
    borderWidth: 0,
    borderRadius: radii.md,
    backgroundColor: colors.onInverse,
  },
  actionLabel: {
    ...typography.label,
    fontWeight: "normal",
    color: colors.inverseSurface,
  },
}));
