export const sync = {
  asOf: 'Prices as of {{time}}',
  unsent_one: '{{count}} unsent edit',
  unsent_other: '{{count}} unsent edits',
  needAttention_one: '{{count}} edit needs attention',
  needAttention_other: '{{count}} edits need attention',
};
