import type {PropsWithChildren} from 'react';
import {getInitials} from '../domain/text';
import {useTheme} from '../theme/ThemeProvider';
import {type Tone, tones} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';
import {Text} from './Text';

interface TileProps {
  tone?: Tone;
  size?: number;
}

function Tile({tone, size, children}: PropsWithChildren<Required<TileProps>>) {
  const {colors} = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.29,
        backgroundColor: colors[tones[tone].tint],
      }}>
      {children}
    </Column>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 48,
}: TileProps & {icon: IconName}) {
  return (
    <Tile tone={tone} size={size}>
      <Icon
        name={icon}
        size={Math.max(18, Math.round(size * 0.46))}
        color={tones[tone].text}
      />
    </Tile>
  );
}

export function Avatar({
  name,
  tone = 'primary',
  size = 48,
}: TileProps & {name: string}) {
  return (
    <Tile tone={tone} size={size}>
      <Text
        variant={size > 56 ? 'title' : 'bodyStrong'}
        color={tones[tone].text}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
