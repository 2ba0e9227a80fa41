import type {PropsWithChildren} from 'react';
import {Ellipse, Path, Rect} from 'react-native-svg';

function Sandwich({children}: PropsWithChildren) {
  return (
    <>
      <Path
        d="M12 64h72v4c0 9-8 14-18 14H30c-10 0-18-5-18-14z"
        fill="#C98436"
      />
      <Rect x={12} y={62} width={72} height={6} rx={3} fill="#F6DDB0" />
      {children}
      <Path
        d="M11 42c0-16 14-26 37-26s37 10 37 26c0 3-2 5-5 5H16c-3 0-5-2-5-5z"
        fill="#DE9A44"
      />
      <Ellipse cx={48} cy={25} rx={10} ry={3.6} fill="#9C5B1E" />
      <Path
        d="M19 35c2-5 6-9 12-11"
        stroke="#fff"
        strokeWidth={3.5}
        strokeLinecap="round"
        opacity={0.3}
      />
      <Path
        d="M34 35l2 1M45 38l2-1M57 35l2 1M67 29l2 1M72 38l2-1M26 40l2-1"
        stroke="#FFF4D8"
        strokeWidth={1.9}
        strokeLinecap="round"
      />
    </>
  );
}

export function EggSandwich() {
  return (
    <Sandwich>
      <Rect x={9} y={54} width={78} height={10} rx={5} fill="#FFF7E6" />
      <Path d="M14 51h68v5H66L54 69 42 56H14z" fill="#FBBF24" />
      <Path
        d="M11 50q6-5 12 0t12 0 13 0 13 0 12 0 12 0"
        stroke="#B23A32"
        strokeWidth={5.5}
        strokeLinecap="round"
      />
    </Sandwich>
  );
}

export function LoxSandwich() {
  return (
    <Sandwich>
      <Rect x={10} y={56} width={76} height={9} rx={4.5} fill="#FFFDF7" />
      <Path
        d="M12 52q9 6 18 0t18 0 18 0 18 0"
        stroke="#FB8568"
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d="M16 48h22M54 48h26"
        stroke="#B565B0"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Sandwich>
  );
}

export function DeliSandwich() {
  return (
    <Sandwich>
      <Rect x={10} y={56} width={76} height={8} rx={4} fill="#E9B5A3" />
      <Rect x={15} y={51} width={66} height={6} rx={3} fill="#E5483F" />
      <Path
        d="M10 48q5 6 10 0t9 0 10 0 9 0 10 0 9 0 10 0 9 0"
        stroke="#5DB85B"
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Sandwich>
  );
}
