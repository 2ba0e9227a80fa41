import {normalizeText} from '../text';
import type {IllustrationName} from '../types';

export const ILLUSTRATION_LABELS: Record<IllustrationName, string> = {
  'bagel-plain': 'Plain bagel',
  'bagel-everything': 'Everything',
  'bagel-sesame': 'Sesame',
  'bagel-poppy': 'Poppy',
  'bagel-cinnamon-raisin': 'Cinnamon raisin',
  'bagel-onion': 'Onion',
  'bagel-salt': 'Salt',
  'bagel-whole-wheat': 'Whole wheat',
  'bagel-cheese': 'Cheese',
  'bagel-blueberry': 'Blueberry',
  'bagel-egg': 'Egg bagel',
  'bagel-pumpernickel': 'Dark rye',
  dozen: 'Bag of bagels',
  'sandwich-egg': 'Egg sandwich',
  'sandwich-lox': 'Lox sandwich',
  'sandwich-deli': 'Deli sandwich',
  spread: 'Spread',
  coffee: 'Coffee',
  'iced-coffee': 'Iced coffee',
  tea: 'Tea',
  juice: 'Juice',
  cookie: 'Cookie',
};

/** The first match wins, so "coffee cake" is a pastry and "egg and cheese" a sandwich. */
const NAME_PATTERNS: [RegExp, IllustrationName][] = [
  [
    /cake|cookie|brownie|muffin|danish|croissant|pastr(y|ies)|macaron|\b(pie|tart|custard|dessert|sweet)s?\b/,
    'cookie',
  ],
  [/\bdozen/, 'dozen'],
  [
    /cold brew|\biced? (coffee|latte|americano|cappuccino|mocha)/,
    'iced-coffee',
  ],
  [/juice|lemonade|soda|smoothie|\bwater$|\biced\b|cold drink/, 'juice'],
  [/\b(teas?|chai|matcha)\b/, 'tea'],
  [
    /coffee|\blatte|espresso|cappuccino|americano|mocha|hot choc|drink|beverage/,
    'coffee',
  ],
  [/cream cheese|spread|schmear/, 'spread'],
  [/\b(lox|nova|salmon)\b/, 'sandwich-lox'],
  [/\begg (and|&)|bacon|omelet/, 'sandwich-egg'],
  [/sandwich|turkey|pastrami|\b(ham|tuna|blt)\b/, 'sandwich-deli'],
  [/everything/, 'bagel-everything'],
  [/sesame/, 'bagel-sesame'],
  [/poppy/, 'bagel-poppy'],
  [/cinnamon raisin/, 'bagel-cinnamon-raisin'],
  [/onion|garlic/, 'bagel-onion'],
  [/whole wheat/, 'bagel-whole-wheat'],
  [/pumpernickel/, 'bagel-pumpernickel'],
  [/bagel/, 'bagel-plain'],
];

function matchIllustration(text: string): IllustrationName | undefined {
  const normalizedText = normalizeText(text);
  return NAME_PATTERNS.find(([pattern]) => pattern.test(normalizedText))?.[1];
}

/** Defaults to the paper bag, which suits any product. */
export function suggestIllustration(
  itemName: string,
  categoryName: string,
): IllustrationName {
  return (
    matchIllustration(itemName) ?? matchIllustration(categoryName) ?? 'dozen'
  );
}
