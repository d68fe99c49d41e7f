import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../tokens';
import { createThemedStyles } from '../useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TOAST_DURATION_MS = 3000;
const ACTION_BAR_CLEARANCE = sizes.button + spacing.xxl + spacing.sm;

type ShowToast = (message: string, icon?: IconName) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('ToastProvider is missing above this component.');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; icon: IconName } | null>(null);

  const showToast = useCallback<ShowToast>((message, icon = 'checkmark-circle') => {
    setToast({ message, icon });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.frame, { bottom: insets.bottom + ACTION_BAR_CLEARANCE }]}>
          <View style={styles.toast}>
            <Icon name={toast.icon} color="onPrimary" />
            <AppText variant="rowTitle" color="onPrimary" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
  message: { flexShrink: 1 },
}));
