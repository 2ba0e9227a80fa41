import {Circle, Path, Rect} from 'react-native-svg';

export function DozenBag() {
  return (
    <>
      <Circle cx={33} cy={31} r={11} stroke="#DE9A44" strokeWidth={13} />
      <Circle cx={61} cy={27} r={11} stroke="#A6763F" strokeWidth={13} />
      <Circle cx={49} cy={38} r={11} stroke="#F0BA6A" strokeWidth={13} />
      <Path
        d="M16 40h64l-3 42a5 5 0 0 1-5 4H24a5 5 0 0 1-5-4z"
        fill="#C9A374"
      />
      <Path d="M16 40h64l-.5 7h-63z" fill="#B08A5A" />
      <Circle cx={48} cy={66} r={12} fill="#4F46E5" />
      <Circle cx={48} cy={66} r={4.7} stroke="#FBE3B0" strokeWidth={4.5} />
    </>
  );
}

export function SpreadTub() {
  return (
    <>
      <Path
        d="M22 44c0-9 8-12 14-12 2-8 10-9 14-15 5 4 8 9 7 14 9 0 17 4 17 13z"
        fill="#F8EFDC"
      />
      <Path
        d="M37 37c7 2 14 0 20-5"
        stroke="#DFD0B2"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d="M18 48h60l-5 29a6 6 0 0 1-6 5H29a6 6 0 0 1-6-5z"
        fill="#818CF8"
      />
      <Rect x={14} y={42} width={68} height={8} rx={4} fill="#A5B4FC" />
      <Rect x={34} y={58} width={28} height={14} rx={7} fill="#EEF2FF" />
    </>
  );
}

export function Cookie() {
  return (
    <>
      <Circle cx={48} cy={50} r={37} fill="#B98445" />
      <Circle cx={48} cy={47} r={36} fill="#DDAE6C" />
      <Path
        d="M35 28l3 1M57 25l2 2M67 44l1 3M47 44l3 1M27 48l2 2M40 65l3-1M60 63l2 1"
        stroke="#4A2A1A"
        strokeWidth={6.5}
        strokeLinecap="round"
      />
    </>
  );
}
