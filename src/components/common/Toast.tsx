import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { hideToast, type ToastContent, useToastStore } from '@/stores/toastStore';
import { radii } from '@/theme/theme';

// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 76;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

function ToastBody({ message, onRetry }: ToastContent) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  function retryAction() {
    hideToast();
    onRetry?.();
  }

  return (
    <View className={isLargeText ? 'items-stretch' : 'flex-row items-center gap-3'}>
      {onRetry && !isLargeText && <Icon name="alert-circle" size={20} color="inverseOnSurface" />}
      <Text role="alert" color="inverseOnSurface" className="shrink grow py-3.5">
        {message}
      </Text>
      {onRetry && (
        <Touchable onPress={retryAction} className="min-h-12 min-w-11 items-end justify-center">
          <Text variant="bodyBold" color="inversePrimary">
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Toast() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) {
    return null;
  }

  return (
    // TalkBack skips a view that lies outside its parent's bounds.
    <KeyboardStickyView style={styles.overlay}>
      <Snackbar
        key={toast.message}
        visible
        duration={toast.onRetry ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
        onDismiss={hideToast}
        wrapperStyle={{ bottom: BOTTOM_OFFSET }}
        contentStyle={{ marginVertical: 0 }}
        style={{ borderRadius: radii.card, marginHorizontal: 16 }}>
        <ToastBody {...toast} />
      </Snackbar>
    </KeyboardStickyView>
  );
}
