export const DISCLAIMER =
  'Minutekeep is an organization tool only. It gives no legal, medical, diagnostic or educational advice.';

export const PRIVATE_NOTE_HINT = 'Private. Printed only if you turn on “Include my notes”.';

export const WRITE_FAILURE_MESSAGE =
  'Couldn’t save. Your phone may be out of storage. Free some space and try again.';

/** The counting rule, shown in the app and printed in the PDF. */
export const COUNTING_RULES = [
  {
    term: 'Dates',
    definition:
      'The balance adds up whole weeks (Monday to Sunday) or whole calendar months, whichever the service is planned in, from its start through today. With no start date, it starts in the week of the first session. With no end date, it stops with the school year.',
  },
  {
    term: 'Planned',
    definition:
      'The plan that applied in each week or month. A week with no school plans nothing, and a short week counts in full. A month is reduced for closed weeks and for days outside the service’s dates. The current week or month plans only what is logged so far as delivered or missed.',
  },
  {
    term: 'Delivered',
    definition:
      'Sessions logged as delivered, plus makeups. The percentage is delivered out of planned, rounded down.',
  },
  { term: 'Missed and made up', definition: 'Sessions logged as missed, and as makeups.' },
  { term: 'Not made up', definition: 'Missed minutes minus makeup minutes.' },
  {
    term: 'Not accounted for',
    definition:
      'Planned minutes that are logged as neither delivered nor missed: nothing was logged, or sessions or weeks were short.',
  },
  {
    term: 'Weekly and monthly totals',
    definition:
      'Each shows its full plan, even before it is over, so they may not add up to the balance. A monthly plan shown by week is an estimate (× 12/52), and so is a weekly plan shown by month (× 52/12).',
  },
];
