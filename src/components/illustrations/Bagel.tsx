import {Circle, Path} from 'react-native-svg';
import type {BagelArt} from './bagelArt';

export function Bagel({crust, toppings}: BagelArt) {
  return (
    <>
      <Circle cx={48} cy={49.5} r={25} stroke={crust.shadow} strokeWidth={32} />
      <Circle cx={48} cy={46} r={25} stroke={crust.base} strokeWidth={30} />
      <Circle
        cx={47.4}
        cy={44.8}
        r={25}
        stroke={crust.highlight}
        strokeWidth={17}
        opacity={0.55}
      />
      <Path
        d="M22 38a27 27 0 0 1 19-19"
        stroke="#fff"
        strokeWidth={4}
        strokeLinecap="round"
        opacity={0.28}
      />
      {toppings.map(({color, width, path}) => (
        <Path
          key={color}
          d={path}
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}
