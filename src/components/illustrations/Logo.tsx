import Svg, {Circle, Path, Rect} from 'react-native-svg';

export function Logo({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" aria-hidden>
      <Rect width={96} height={96} rx={26} fill="#4F46E5" />
      <Circle cx={48} cy={48} r={21} stroke="#F7C96B" strokeWidth={22} />
      <Path
        d="M50 23h.1M58 30h.1M65 28h.1M66 38h.1M73 41h.1M68 48h.1M43 29h.1M72 55h.1M51 32h.1"
        stroke="#312E81"
        strokeWidth={3.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
