import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {describeError} from '../../services/errors';
import {FLOATING_SHADOW, spacing, type Tone} from '../../theme/tokens';
import {useCardStyles} from '../Card';
import {IconTile} from '../IconTile';
import {Column} from '../layout';
import {TONE_ICONS} from '../Notice';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.tone === 'danger' ? 6000 : 3000,
  });
}

export function showErrorToast(title: string, error: unknown): void {
  showToast({tone: 'danger', title, message: describeError(error)});
}

function ToastCard({tone, title, message}: ToastContent) {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      role="alert"
      aria-live="polite"
      label={`${title}. ${message ?? ''}`}
      onPress={() => Toast.hide()}
      style={[cardStyles.card, styles.toast]}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={40} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  card: ({isVisible, props}) => isVisible && <ToastCard {...props} />,
};

/** Toasts appear in the most recently mounted host. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: 440,
    padding: spacing.md,
    boxShadow: FLOATING_SHADOW,
  },
});
