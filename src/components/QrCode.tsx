import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {lightColors, radii, spacing, type SpacingName} from '../theme/tokens';

interface QrCodeProps {
  label: string;
  value: string;
  size: number;
  quietZone: SpacingName;
}

/** Dark on light inside a quiet zone in both themes, because many scanners read no inverted code. */
export function QrCode({label, value, size, quietZone}: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, {padding: spacing[quietZone]}]}>
      <QRCode
        value={value}
        size={size}
        color={lightColors.text}
        backgroundColor={lightColors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.card, backgroundColor: lightColors.surface},
});
