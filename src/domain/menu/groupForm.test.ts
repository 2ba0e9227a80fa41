import {CREAM_CHEESE, SPREAD_GROUP} from '../../../test/builders';
import type {ModifierGroup} from '../types';
import {
  buildGroupSchema,
  explainSelectionLimits,
  getGroupFormValues,
} from './groupForm';
import {createModifierOption} from './records';

const JAM = createModifierOption({name: 'Jam'});
const GROUP = {...SPREAD_GROUP, options: [CREAM_CHEESE, JAM]};

function listIssues(fields: Partial<ModifierGroup>, latest = GROUP) {
  return buildGroupSchema(GROUP, [latest], 'USD').safeParse(
    getGroupFormValues({...GROUP, ...fields}, 'USD'),
  ).error?.issues;
}

test.each([
  ['Enter 2 or more, or lower “At least”.', {minSelect: 2}],
  ['Enter a whole number from 1 to 99.', {maxSelect: 0}],
  [
    'This group has only 2 options. Add more, or allow repeats.',
    {minSelect: 3, maxSelect: 3},
  ],
  [
    '2 options are preselected. Raise this, or preselect fewer.',
    {options: GROUP.options.map(option => ({...option, isDefault: true}))},
  ],
  [
    'Another option has this name.',
    {options: [JAM, {...CREAM_CHEESE, name: 'jam'}]},
  ],
])('refuses a group with %j', (message, fields) => {
  expect(listIssues(fields)).toMatchObject([{message}]);
});

test.each([
  ['raised the minimum', {minSelect: 2, maxSelect: 2}],
  ['removed the other option', {options: [CREAM_CHEESE]}],
])('refuses to remove an option after another device %s', (_name, fields) => {
  expect(listIssues({options: [JAM]}, {...GROUP, ...fields})).toMatchObject([
    {message: expect.stringMatching(/^This conflicts with/)},
  ]);
});

test.each([
  ['0', '2', 'Customers may choose up to 2'],
  ['1', '1', 'Customers must choose exactly 1'],
  ['1', '3', 'Customers must choose 1 to 3'],
  ['3', '1', null],
  ['', '1', null],
])('explains the limits %j to %j', (minSelect, maxSelect, expected) => {
  expect(explainSelectionLimits({minSelect, maxSelect})).toBe(expected);
});
