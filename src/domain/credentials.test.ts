import {mailedCodeSchema} from './credentials';

test.each(['K7M2-9XQ4', ' k7m2 9xq4\n', 'k7m29xq4', 'K7M2\u20139XQ4.'])(
  'parses %j as a mailed code',
  text => {
    expect(mailedCodeSchema.parse(text)).toBe('K7M29XQ4');
  },
);

test.each(['', 'K7M2-9XQ', 'K7M2-9XQ44'])(
  'refuses %j as a mailed code',
  text => {
    expect(mailedCodeSchema.safeParse(text).error?.issues[0].message).toBe(
      'Enter the 8 letters and digits from the e-mail.',
    );
  },
);
