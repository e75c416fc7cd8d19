import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Text } from './Text';

import { hideToast, useToastStore } from '@/stores/toastStore';
import { radii, typography } from '@/theme/theme';

// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 76;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

export function Toast() {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  if (!toast) {
    return null;
  }
  const { message, onRetry } = toast;

  return (
    // TalkBack skips a view that lies outside its parent's bounds.
    <KeyboardStickyView style={styles.overlay}>
      <Snackbar
        key={message}
        visible
        duration={onRetry ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
        onDismiss={hideToast}
        action={
          onRetry && { label: t('common.retry'), onPress: onRetry, labelStyle: typography.bodyBold }
        }
        wrapperStyle={{ bottom: BOTTOM_OFFSET }}
        style={{ borderRadius: radii.card, marginHorizontal: 16 }}>
        <Text role="alert" color="inverseOnSurface">
          {message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}
