import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import InfoIcon from "lucide-react-native/icons/info";
import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { useRequiredContext } from "../useRequiredContext";
import { Icon } from "./Icon";
import { createThemedStyles } from "./theme";
import { MAX_FONT_SCALE, radii, spacing, typography } from "./tokens";

// Clears a StickyFooter or the tab bar.
const BOTTOM_OFFSET = 92;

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
  const addLayer = useCallback((layerId: string) => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, []);

  return (
    <ToastLayersContext value={{ topLayerId: layerIds.at(-1), addLayer }}>
      {children}
      {layerIds.length === 0 && <ThemedToaster />}
    </ToastLayersContext>
  );
}

export function ToastHost(): ReactNode {
  const layerId = useId();
  const { topLayerId, addLayer } = useRequiredContext(
    ToastLayersContext,
    "ToastProvider",
  );
  useEffect(() => addLayer(layerId), [addLayer, layerId]);
  return topLayerId === layerId && <ThemedToaster />;
}

function ThemedToaster(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      visibleToasts={2}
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
        titleStyle: styles.title,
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
    flex: 1,
    fontWeight: "normal",
    color: colors.onInverse,
  },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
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
