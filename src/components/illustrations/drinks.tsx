import {Circle, Path, Rect} from 'react-native-svg';

export function HotDrink({sleeveColor}: {sleeveColor: string}) {
  return (
    <>
      <Path
        d="M26 26h44l-6 56a5 5 0 0 1-5 4H37a5 5 0 0 1-5-4z"
        fill="#EFE5D5"
      />
      <Path d="M27.5 43h41l-2.8 26H30.300z" fill={sleeveColor} />
      <Circle cx={48} cy={56} r={5} stroke="#FBE3B0" strokeWidth={4.5} />
      <Path d="M30 11h36l3 9H27z" fill="#64748B" />
      <Rect x={22} y={19} width={52} height={8} rx={3} fill="#7C8BA3" />
    </>
  );
}

export function ColdDrink({drinkColor}: {drinkColor: string}) {
  return (
    <>
      <Path
        d="M52 50l6-41h11"
        stroke="#6366F1"
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M25 24h46l-6 58a5 5 0 0 1-5 4H36a5 5 0 0 1-5-4z"
        fill="#BFD3E6"
        opacity={0.6}
      />
      <Path
        d="M29 35h38l-4.8 45a3 3 0 0 1-3 3H36.800a3 3 0 0 1-3-3z"
        fill={drinkColor}
      />
      <Path
        d="M35 41l11-2 2 11-11 2zM50 50l10 3-3 10-10-3z"
        fill="#fff"
        opacity={0.35}
      />
    </>
  );
}
