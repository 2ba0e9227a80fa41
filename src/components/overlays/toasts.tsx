import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {joinDetails} from '../../domain/text';
import {useIosAnnouncement} from '../../hooks/useIosAnnouncement';
import {describeError} from '../../services/errors';
import {useTheme} from '../../theme/ThemeProvider';
import {
  FLOATING_SHADOW,
  radii,
  spacing,
  type Tone,
  tones,
} from '../../theme/tokens';
import {useCardStyles} from '../Card';
import {Icon} from '../Icon';
import {Column, Row} from '../layout';
import {TONE_ICONS} from '../Notice';
import {Text} from '../Text';

interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
}

let latestContent: ToastContent | null = null;

export function showToast(content: ToastContent): void {
  latestContent = content;
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.tone === 'danger' ? 6000 : 3000,
  });
}

export function showErrorToast(title: string, error: unknown): void {
  showToast({tone: 'danger', title, message: describeError(error)});
}

/** Is no larger than its text and passes touches through, so it never blocks a control. */
function ToastCard({tone, title, message}: ToastContent) {
  const cardStyles = useCardStyles();
  const {colors} = useTheme();
  useIosAnnouncement(joinDetails(title, message));
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      style={[
        cardStyles.card,
        styles.toast,
        {borderColor: colors[tones[tone].text]},
      ]}>
      <Icon name={TONE_ICONS[tone]} size={24} color={tones[tone].text} />
      <Column style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  card: ({isVisible, props}) => isVisible && <ToastCard {...props} />,
};

/** Toasts appear in the most recently mounted host. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const visibleContent = useRef<ToastContent | null>(null);
  // A closing sheet passes its toast to the host below, unless it reports that sheet's error.
  useEffect(
    () => () => {
      if (visibleContent.current && visibleContent.current.tone !== 'danger') {
        showToast(visibleContent.current);
      }
    },
    [],
  );
  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xxs}
      swipeable={false}
      onShow={() => {
        visibleContent.current = latestContent;
      }}
      onHide={() => {
        visibleContent.current = null;
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '96%',
    maxWidth: 440,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
