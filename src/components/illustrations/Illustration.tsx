import {memo} from 'react';
import Svg from 'react-native-svg';
import type {IllustrationName} from '../../domain/types';
import {Bagel} from './Bagel';
import {BAGEL_ART} from './bagelArt';
import {ColdDrink, HotDrink} from './drinks';
import {Cookie, DozenBag, SpreadTub} from './packagedGoods';
import {DeliSandwich, EggSandwich, LoxSandwich} from './sandwiches';

function Shapes({name}: {name: IllustrationName}) {
  switch (name) {
    case 'dozen':
      return <DozenBag />;
    case 'sandwich-egg':
      return <EggSandwich />;
    case 'sandwich-lox':
      return <LoxSandwich />;
    case 'sandwich-deli':
      return <DeliSandwich />;
    case 'spread':
      return <SpreadTub />;
    case 'coffee':
      return <HotDrink sleeveColor="#9A6534" />;
    case 'tea':
      return <HotDrink sleeveColor="#2F9E76" />;
    case 'iced-coffee':
      return <ColdDrink drinkColor="#7A4A28" />;
    case 'juice':
      return <ColdDrink drinkColor="#FBA525" />;
    case 'cookie':
      return <Cookie />;
    default:
      // A device on a later release may sync a name that this one cannot draw.
      return <Bagel {...(BAGEL_ART[name] ?? BAGEL_ART['bagel-plain'])} />;
  }
}

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export const Illustration = memo(({name, size}: IllustrationProps) => (
  <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" aria-hidden>
    <Shapes name={name} />
  </Svg>
));
