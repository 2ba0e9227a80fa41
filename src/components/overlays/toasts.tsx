import {useEffect, useLayoutEffect, useRef, useState} from 'react';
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

/** The receiver of each mounted host, topmost last. */
const hostStack: ((content: ToastContent) => void)[] = [];

export function showToast(content: ToastContent): void {
  // A copy, so that showing the same content again is a change of state.
  hostStack.at(-1)?.({...content});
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
  const [content, setContent] = useState<ToastContent | null>(null);
  const visibleContent = useRef<ToastContent | null>(null);

  // A layout effect, so that the host is registered before a passive effect shows a toast.
  useLayoutEffect(() => {
    function receiveContent(nextContent: ToastContent): void {
      visibleContent.current = nextContent;
      setContent(nextContent);
    }
    hostStack.push(receiveContent);
    return () => {
      hostStack.splice(hostStack.indexOf(receiveContent), 1);
    };
  }, []);

  useEffect(() => {
    if (content) {
      Toast.show({
        props: content,
        visibilityTime: content.tone === 'danger' ? 6000 : 3000,
      });
    }
  }, [content]);

  // A closing sheet passes its toast to the host below, unless it reports that sheet's error.
  useEffect(
    () => () => {
      if (visibleContent.current && visibleContent.current.tone !== 'danger') {
        showToast(visibleContent.current);
      }
    },
    [],
  );

  // Most sheets never show a toast, and its animated container is slow to mount.
  return (
    content && (
      <Toast
        type="card"
        config={TOAST_CONFIG}
        topOffset={insets.top + spacing.xxs}
        swipeable={false}
        onHide={() => {
          visibleContent.current = null;
        }}
      />
    )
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
