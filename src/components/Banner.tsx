import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {sizes, spacing, type Tone, tones} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  onPress?(): void;
}

/** A full-width strip above the current screen. */
export function Banner({tone, icon, message, onPress}: BannerProps) {
  const {colors} = useTheme();
  const {text, tint} = tones[tone];
  const style = [styles.banner, {backgroundColor: colors[tint]}];
  const content = (
    <>
      <Icon name={icon} color={text} />
      <Text fill variant="bodyStrong" color={text} aria-live="polite">
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      label={message}
      onPress={() => onPress()}
      style={[style, styles.control]}>
      {content}
      <Icon name="chevron-forward" color={text} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  control: {minHeight: sizes.minTouchTarget},
});
